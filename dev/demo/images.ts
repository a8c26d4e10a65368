import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Context } from '@townlane/server/context';
import { processImage, storeImage } from '@townlane/server/modules/uploads';
import sharp from 'sharp';

import { COVER_GRADIENTS } from '../../apps/mobile/src/theme/colors';
import { DEV_TMP_DIRECTORY, ROOT_DIRECTORY } from '../paths';

const ILLUSTRATION_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/@lobehub/fluent-emoji-3d/assets',
);
const PHOTO_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/@vendure/create/assets/images');
const CACHE_DIRECTORY = path.join(DEV_TMP_DIRECTORY, 'demo-images');

const CANVAS_SIZES = {
  landscape: { width: 720, height: 540 },
  portrait: { width: 540, height: 1080 },
};
const ILLUSTRATION_SIZE = 310;

interface IllustratedImage {
  /** The emoji character whose 3D illustration is drawn. */
  emoji: string;
  /** Any integer; it selects one of the cover gradients. */
  gradientIndex: number;
  orientation?: keyof typeof CANVAS_SIZES;
}

export function getIllustrationPath(emoji: string): string {
  const codePoints = Array.from(emoji, (character) => character.codePointAt(0)?.toString(16));
  return path.join(ILLUSTRATION_DIRECTORY, `${codePoints.join('-')}.webp`);
}

/** Stores an image as an upload and returns its URL. The encoded bytes are cached by `cacheKey`. */
export async function storeDemoImage(
  context: Context,
  uploaderId: string,
  cacheKey: string,
  renderJpeg: () => Promise<Buffer>,
): Promise<string> {
  const fullSizePath = path.join(CACHE_DIRECTORY, `${cacheKey}.jpg`);
  const thumbnailPath = path.join(CACHE_DIRECTORY, `${cacheKey}.thumb.jpg`);
  if (!existsSync(thumbnailPath)) {
    const image = await processImage(await renderJpeg());
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(fullSizePath, image.fullSize);
    await writeFile(thumbnailPath, image.thumbnail);
  }

  const upload = await storeImage(context, uploaderId, {
    extension: 'jpg',
    fullSize: await readFile(fullSizePath),
    thumbnail: await readFile(thumbnailPath),
  });
  return upload.url;
}

/** Stores a 3D illustration on a soft gradient. */
export function storeIllustratedImage(
  context: Context,
  uploaderId: string,
  { emoji, gradientIndex, orientation = 'landscape' }: IllustratedImage,
): Promise<string> {
  const illustrationPath = getIllustrationPath(emoji);
  const index = gradientIndex % COVER_GRADIENTS.length;
  const [startColor, endColor] = COVER_GRADIENTS[index] ?? COVER_GRADIENTS[0];
  const { width, height } = CANVAS_SIZES[orientation];
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="fill" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#fill)"/>
  </svg>`;

  const cacheKey = `${path.parse(illustrationPath).name}-${index}-${orientation}`;
  return storeDemoImage(context, uploaderId, cacheKey, async () => {
    const illustration = await sharp(illustrationPath).resize(ILLUSTRATION_SIZE).png().toBuffer();
    return sharp(Buffer.from(background))
      .composite([{ input: illustration }])
      .jpeg({ quality: 98 })
      .toBuffer();
  });
}

/** Stores one of the product photos of the @vendure/create package. */
export function storeProductPhoto(
  context: Context,
  uploaderId: string,
  fileName: string,
): Promise<string> {
  return storeDemoImage(context, uploaderId, path.parse(fileName).name, () =>
    sharp(path.join(PHOTO_DIRECTORY, fileName))
      .resize(1200, 1200, { fit: 'inside' })
      .jpeg({ quality: 95 })
      .toBuffer(),
  );
}
