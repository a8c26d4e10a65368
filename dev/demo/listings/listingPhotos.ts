import { createHash } from 'node:crypto';

import type { Context } from '@townlane/server/context';
import sharp from 'sharp';

import { storeDemoImage, storeIllustratedImage, storeProductPhoto } from '../images';
import { drawBuilding, isBuildingStyle } from './drawBuilding';
import { drawCar, isCarBody } from './drawCar';
import { drawRoom } from './drawRoom';

const ROOM_VARIANT_COUNT = 3;

function drawSubject(image: string, variant: number): string | null {
  const [subject = '', color = ''] = image.split(':');
  if (isCarBody(subject)) return drawCar(subject, color, variant);
  if (isBuildingStyle(subject)) return drawBuilding(subject, color, variant);
  if (subject === 'livingRoom' || subject === 'bedroom')
    return drawRoom(subject, variant % ROOM_VARIANT_COUNT);
  return null;
}

/** `image` is a product photo's file name, a drawing such as "sedan:#B8381A", or an emoji. */
export function storeListingPhoto(
  context: Context,
  ownerId: string,
  image: string,
  variant: number,
): Promise<string> {
  if (image.endsWith('.jpg')) return storeProductPhoto(context, ownerId, image);

  const svg = drawSubject(image, variant);
  if (!svg)
    return storeIllustratedImage(context, ownerId, { emoji: image, gradientIndex: variant });

  const cacheKey = createHash('sha256').update(svg).digest('hex');
  return storeDemoImage(context, ownerId, cacheKey, () =>
    sharp(Buffer.from(svg)).jpeg({ quality: 98 }).toBuffer(),
  );
}
