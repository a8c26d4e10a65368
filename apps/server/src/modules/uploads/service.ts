import type { Upload } from '@townlane/contract';

import { createFieldError } from '../../ApiError';
import type { Context } from '../../context';
import type { Database } from '../../db/query';
import type { ProcessedImage } from './images';
import { deleteMediaFiles, writeMediaFiles } from './mediaFiles';
import {
  deleteAttachments,
  insertAttachments,
  insertUpload,
  listAttachableUrls,
  type AttachmentTarget,
} from './queries';

type ImageFields = Record<string, string | string[] | null | undefined>;

export async function storeImage(
  context: Context,
  uploaderId: string,
  image: ProcessedImage,
): Promise<Upload> {
  const url = await writeMediaFiles(context.config, image);
  try {
    await insertUpload(context.db, { url, uploaderId, createdAt: context.now });
  } catch (error) {
    await deleteMediaFiles(context.config, [url]);
    throw error;
  }
  return { url };
}

/**
 * Makes the URLs in `imageFields` the only images of `target`. Pass all of the record's image
 * fields by name, such as `{ logoUrl, photoUrls }`: another user's URL is that field's error.
 */
export async function replaceAttachments(
  db: Database,
  userId: string,
  target: AttachmentTarget,
  imageFields: ImageFields,
): Promise<void> {
  const urls = Object.values(imageFields).flatMap((value) => value ?? []);
  const attachableUrls = await listAttachableUrls(db, userId, target, urls);

  for (const [fieldName, value] of Object.entries(imageFields)) {
    const fieldUrls = [value ?? []].flat();
    if (!fieldUrls.every((url) => attachableUrls.includes(url))) {
      throw createFieldError(fieldName, 'Use only photos that you uploaded. Add them again.');
    }
  }

  await deleteAttachments(db, target);
  await insertAttachments(db, target, urls);
}
