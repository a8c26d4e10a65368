import path from 'node:path';

import { expect, type Page } from '@playwright/test';

const PHOTO_DIRECTORY = path.join(
  import.meta.dirname,
  '../../node_modules/@vendure/create/assets/images',
);

export async function addPhotos(page: Page, fileNames: string[]) {
  await page.getByRole('button', { name: 'Add photos' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(fileNames.map((name) => path.join(PHOTO_DIRECTORY, name)));
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await expect(page.getByText('Make cover')).toHaveCount(fileNames.length - 1);
}

export async function goToStep(page: Page, stepNumber: number) {
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByText(`Step ${stepNumber} of`)).toBeVisible();
}
