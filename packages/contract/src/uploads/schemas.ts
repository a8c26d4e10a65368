import { z } from 'zod';

export const MAX_IMAGE_BYTES = 5_242_880;
export const MAX_IMAGE_PIXELS = 50_000_000;

export const mediaUrlSchema = z
  .string('Add a photo.')
  .regex(/^\/media\/[0-9a-f]{32}\.(jpg|png)$/, 'Let each photo finish uploading, or remove it.');

export const uploadSchema = z.object({ url: mediaUrlSchema });
export type Upload = z.infer<typeof uploadSchema>;

export function createPhotoUrlsSchema(maxCount: number): z.ZodArray<z.ZodString> {
  return z.array(mediaUrlSchema).max(maxCount, `Add at most ${maxCount} photos.`);
}

/** The URL of an upload's list-size variant. */
export function getThumbnailUrl(mediaUrl: string): string {
  return mediaUrl.replace(/\.(jpg|png)$/, '.thumb.$1');
}
