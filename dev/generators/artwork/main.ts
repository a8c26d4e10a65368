// Draws everything in apps/mobile/assets from the theme's colours.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { DARK_COLORS, LIGHT_COLORS, SKYLINE_COLORS } from '../../../apps/mobile/src/theme/colors';
import { MOBILE_DIRECTORY } from '../../paths';
import { createIconSvg, drawDuskSkyline, drawMonogram } from './icon';
import { CHIP_IMAGE_WIDTH, createRatingChipSvg } from './ratingChip';

const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets');
// Android shows the central two thirds of an adaptive icon.
const ADAPTIVE_ICON_FRACTION = 2 / 3;

function renderSvg(svg: string, width: number): Sharp {
  return sharp(Buffer.from(svg)).resize(width).png({ compressionLevel: 9 });
}

const raisedMonogram = `<g transform="translate(0 -56)">${drawMonogram()}</g>`;
const images: Record<string, Sharp> = {
  // The App Store refuses an icon with an alpha channel.
  icon: renderSvg(createIconSvg(drawDuskSkyline() + raisedMonogram), 1024).removeAlpha(),
  'adaptive-icon-background': renderSvg(
    createIconSvg(drawDuskSkyline(), ADAPTIVE_ICON_FRACTION),
    1024,
  ),
  'adaptive-icon-foreground': renderSvg(
    createIconSvg(raisedMonogram, ADAPTIVE_ICON_FRACTION),
    1024,
  ),
  'notification-icon': renderSvg(createIconSvg(drawMonogram(LIGHT_COLORS.white), 1.7), 96),
  splash: renderSvg(createIconSvg(drawMonogram()), 1024),
  'map/rating-chip-light': renderSvg(
    createRatingChipSvg(LIGHT_COLORS, false),
    CHIP_IMAGE_WIDTH * 3,
  ),
  'map/rating-chip-light-selected': renderSvg(
    createRatingChipSvg(LIGHT_COLORS, true),
    CHIP_IMAGE_WIDTH * 3,
  ),
  'map/rating-chip-dark': renderSvg(createRatingChipSvg(DARK_COLORS, false), CHIP_IMAGE_WIDTH * 3),
  'map/rating-chip-dark-selected': renderSvg(
    createRatingChipSvg(DARK_COLORS, true),
    CHIP_IMAGE_WIDTH * 3,
  ),
};
for (const [name, image] of Object.entries(images)) {
  await image.toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

// app.config.ts can import JSON, but not the theme's TypeScript.
const colors = {
  accent: LIGHT_COLORS.primary,
  darkAccent: DARK_COLORS.primary,
  splashBackground: SKYLINE_COLORS.skyTop,
};
await writeFile(path.join(OUTPUT_DIRECTORY, 'colors.json'), `${JSON.stringify(colors, null, 2)}\n`);
