import { randomBytes } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getThumbnailUrl } from '@townlane/contract';

import type { Config } from '../../config';
import type { ProcessedImage } from './images';

/** Files are spread over 256 subdirectories by the first two characters of their names. */
export function getMediaFilePath(config: Config, url: string): string {
  const fileName = path.basename(url);
  return path.join(config.mediaDirectory, fileName.slice(0, 2), fileName);
}

/** Writes both variants under a random name and returns the full-size URL. */
export async function writeMediaFiles(config: Config, image: ProcessedImage): Promise<string> {
  const url = `/media/${randomBytes(16).toString('hex')}.${image.extension}`;
  const filePath = getMediaFilePath(config, url);
  await mkdir(path.dirname(filePath), { recursive: true });
  await Promise.all([
    writeFile(filePath, image.fullSize, { flush: true }),
    writeFile(getMediaFilePath(config, getThumbnailUrl(url)), image.thumbnail, { flush: true }),
  ]);
  return url;
}

/** True for two uploads of one file, because processing is deterministic. */
export async function isSameImage(config: Config, url: string, otherUrl: string): Promise<boolean> {
  const thumbnail = await readFile(getMediaFilePath(config, getThumbnailUrl(url)));
  return thumbnail.equals(await readFile(getMediaFilePath(config, getThumbnailUrl(otherUrl))));
}

export async function deleteMediaFiles(config: Config, urls: string[]): Promise<void> {
  for (const url of urls) {
    await rm(getMediaFilePath(config, url), { force: true });
    await rm(getMediaFilePath(config, getThumbnailUrl(url)), { force: true });
  }
}
