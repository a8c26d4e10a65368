import { MAX_IMAGE_PIXELS } from '@townlane/contract';
import sharp from 'sharp';

import { ApiError } from '../../ApiError';

const FULL_SIZE_PIXELS = 2048;
const THUMBNAIL_SIZE_PIXELS = 720;

// Only the JPEG and PNG decoders see uploaded bytes.
const FILE_SIGNATURES = [
  { extension: 'jpg', bytes: Buffer.from('ffd8ff', 'hex') },
  { extension: 'png', bytes: Buffer.from('89504e470d0a1a0a', 'hex') },
] as const;

// No image is processed twice, so libvips's operation cache would only hold memory.
sharp.cache(false);

export interface ProcessedImage {
  extension: 'jpg' | 'png';
  fullSize: Buffer;
  thumbnail: Buffer;
}

/** sharp keeps the input's format and writes no metadata. */
function resizeImage(bytes: Buffer, maxSizePixels: number): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(maxSizePixels, maxSizePixels, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
}

export async function processImage(bytes: Buffer): Promise<ProcessedImage> {
  const signature = FILE_SIGNATURES.find((candidate) =>
    candidate.bytes.equals(bytes.subarray(0, candidate.bytes.length)),
  );
  if (!signature) throw new ApiError('unsupported_image');

  try {
    const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (width * height > MAX_IMAGE_PIXELS) throw new ApiError('too_many_pixels');

    const fullSize = await resizeImage(bytes, FULL_SIZE_PIXELS);
    const thumbnail = await resizeImage(fullSize, THUMBNAIL_SIZE_PIXELS);
    return { extension: signature.extension, fullSize, thumbnail };
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('corrupt_image');
  }
}
