import path from 'node:path';

import type { Context } from '@townlane/server/context';
import sharp, { type OverlayOptions } from 'sharp';

import { getIllustrationPath, storeDemoImage } from '../images';

const PALETTES = {
  amber: ['#FFD98A', '#EE8F3B'],
  coral: ['#FFB799', '#E4573D'],
  rose: ['#FFD3E0', '#E9729B'],
  teal: ['#8FE3D2', '#13897C'],
  green: ['#D4F0B8', '#4FA76B'],
  blue: ['#B9D8FF', '#4C72D9'],
  violet: ['#8467D7', '#26194F'],
};

/** Each slot is an illustration's centre and size in pixels; the first is the main one. */
const LAYOUTS = {
  portrait: {
    width: 630,
    height: 1120,
    slots: [
      { x: 315, y: 520, size: 340 },
      { x: 130, y: 285, size: 130 },
      { x: 505, y: 735, size: 145 },
    ],
  },
  landscape: {
    width: 800,
    height: 600,
    slots: [
      { x: 400, y: 305, size: 290 },
      { x: 185, y: 410, size: 115 },
      { x: 620, y: 225, size: 115 },
    ],
  },
};

export interface Poster {
  /** Up to three emoji characters, separated by spaces, whose 3D illustrations are drawn. */
  emojis: string;
  palette: keyof typeof PALETTES;
}

async function renderPoster(poster: Poster, orientation: keyof typeof LAYOUTS): Promise<Buffer> {
  const { width, height, slots } = LAYOUTS[orientation];
  const [startColor, endColor] = PALETTES[poster.palette];
  const rings = [200, 290, 390].map(
    (radius) => `<circle cx="50%" cy="${slots[0]?.y}" r="${radius}" fill="#fff" opacity=".13"/>`,
  );
  const background = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="fill" x2=".7" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#fill)"/>
    ${rings.join('')}
  </svg>`;

  const emojis = poster.emojis.split(' ');
  const layers: OverlayOptions[] = [];
  for (const [index, { x, y, size }] of slots.entries()) {
    const emoji = emojis[index];
    if (!emoji) break;
    const input = await sharp(getIllustrationPath(emoji)).resize(size).png().toBuffer();
    layers.push({ input, left: Math.round(x - size / 2), top: Math.round(y - size / 2) });
  }
  return sharp(Buffer.from(background)).composite(layers).jpeg({ quality: 98 }).toBuffer();
}

export function storePoster(
  context: Context,
  uploaderId: string,
  poster: Poster,
  orientation: keyof typeof LAYOUTS,
): Promise<string> {
  const names = poster.emojis
    .split(' ')
    .map((emoji) => path.parse(getIllustrationPath(emoji)).name);
  const cacheKey = ['poster', ...names, poster.palette, orientation].join('_');
  return storeDemoImage(context, uploaderId, cacheKey, () => renderPoster(poster, orientation));
}
