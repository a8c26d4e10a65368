import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('a fresh install with location denied leads from the city picker to an inviting Home', async ({
  page,
  backend,
}) => {
  await openApp(page, backend, { cityId: null });

  await expect(page.getByRole('heading', { name: 'Choose your city' })).toBeVisible();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Choose your city from the list instead.')).toBeVisible();
  await page.getByRole('searchbox').fill('Evanston');
  await page.getByRole('button', { name: /^Evanston Illinois/ }).click();

  await expect(page.getByText('Be the first business in Evanston')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Nearby cities' })).toBeVisible();
  await expect(page.getByText('No campaigns yet')).toBeVisible();
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await expect(page.getByText('No listings yet')).toBeVisible();
});
