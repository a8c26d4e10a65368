import { MONTEVIDEO_ID } from '@townlane/dev/testing/cityIds';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('search results', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/search' });
  await page.getByRole('searchbox').fill('plumbr');
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByText('Showing results for plumber')).toBeVisible();
  await captureScreen(page, 'search-results');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByText('Recent searches')).toBeVisible();
  await captureScreen(page, 'search-suggestions');

  await page.getByRole('tab', { name: 'Listings' }).click();
  await captureScreen(page, 'search-listings');
});

test('search filters', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/search' });
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Food' }).click();
  await page.getByRole('radio', { name: '4.0+ stars' }).click();
  await captureScreen(page, 'search-filters');

  await page.getByRole('button', { name: /^Show \d+ results/ }).click();
  await page.getByRole('searchbox').fill('plumber');
  await expect(page.getByText('No businesses match')).toBeVisible();
  await captureScreen(page, 'search-no-results');
});

test('search in an empty city', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/search?sort=rating', cityId: MONTEVIDEO_ID });
  await expect(page.getByText('No businesses in Montevideo yet')).toBeVisible();
  await captureScreen(page, 'search-empty-city');
});

test('search map', async ({ page, context, backend }) => {
  await openApp(page, backend, { path: '/search?sort=distance' });
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await expect(page.getByRole('button', { name: /^\d+ businesses/ }).first()).toBeVisible();
  await captureScreen(page, 'search-map');

  await context.setOffline(true);
  await expect(page.getByText('The map needs a connection')).toBeVisible();
  await captureScreen(page, 'search-map-offline');
});

test.describe('with location access', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 41.92, longitude: -87.645 } });

  test('search map preview', async ({ page, backend }) => {
    await openApp(page, backend, { path: '/search' });
    await page.getByRole('searchbox').fill('plumber');
    await page.getByRole('button', { name: 'Map', exact: true }).click();
    await page.getByRole('button', { name: /^Northside Pipe Works, rated/ }).click();
    await expect(page.getByTestId('map-preview').getByText('Northside Pipe Works')).toBeVisible();
    await captureScreen(page, 'search-map-preview');
  });
});
