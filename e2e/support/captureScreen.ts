import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import sharp from 'sharp';

import { findUnfitText } from './findUnfitText';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../output/screenshots');
const ANIMATION_SETTLE_MS = 700;

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 693 };
const VARIANTS = [
  { viewport: REGULAR_VIEWPORT, colorScheme: 'light' },
  { viewport: REGULAR_VIEWPORT, colorScheme: 'dark' },
  { viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
  { viewport: SMALL_VIEWPORT, colorScheme: 'light' },
] as const;

async function findSeriousViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    window.axe.run({
      resultTypes: ['violations'],
      rules: { 'scrollable-region-focusable': { enabled: false } },
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
}

/** Saves the screen in light and dark at two widths as one image. Checks text layout and axe. */
export async function captureScreen(page: Page, name: string) {
  const images: Buffer[] = [];
  const unfitText = new Set<string>();
  for (const { viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    images.push(await page.screenshot());
    for (const problem of await page.evaluate(findUnfitText)) unfitText.add(problem);
  }
  await page.setViewportSize(REGULAR_VIEWPORT);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(images, {
    join: { across: images.length, shim: 12, background: 'slategray' },
  }).toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));

  expect.soft([...unfitText], `text layout of ${name}`).toEqual([]);
  expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
}
