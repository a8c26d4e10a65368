import type { Page } from '@playwright/test';
import { DEMO_ACCOUNTS } from '@townlane/dev/demo/accounts';
import { createApiClient } from '@townlane/dev/testing/apiClient';
import { CHICAGO_ID, EVANSTON_ID } from '@townlane/dev/testing/cityIds';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { addPhotos, goToStep } from '../support/listingForm';
import { openApp } from '../support/openApp';

async function findListingPath(backend, q: string) {
  const response = await createApiClient(backend.apiUrl).get('/listings', {
    cityId: CHICAGO_ID,
    q,
  });
  return `/listings/${response.body.items[0].id}`;
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

test('market', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/market' });
  for (const name of ['Products', 'Real estate', 'Cars', 'Services', 'Jobs']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByText(/^\d+ listings$/)).toBeVisible();
    await captureScreen(page, `market-${name.toLowerCase().replace(' ', '-')}`);
  }
});

test('market filters', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/market?kind=car&sort=distance' });
  await pressButton(page, 'Filters');
  await page.getByRole('textbox', { name: 'Max price' }).fill('18000');
  await page.getByRole('textbox', { name: 'From year' }).fill('2018');
  await captureScreen(page, 'market-filter-sheet');

  await pressButton(page, /^Show/);
  await captureScreen(page, 'market-filtered');

  await pressButton(page, 'Up to $18,000');
  await captureScreen(page, 'market-price-sheet');
});

test('listing search', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/search?tab=listings' });
  await page.getByRole('searchbox').fill('camra');
  await expect(page.getByText('Showing results for')).toBeVisible();
  await captureScreen(page, 'market-search');
});

test('empty market', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/market', cityId: EVANSTON_ID });
  await expect(page.getByText('No products in Evanston yet')).toBeVisible();
  await captureScreen(page, 'market-empty');
});

test('listing detail', async ({ page, backend }) => {
  await openApp(page, backend, { path: await findListingPath(backend, 'sunny top floor') });
  await expect(page.getByText('Similar listings')).toBeVisible();
  await captureScreen(page, 'listing');

  await page.getByText('Get moving quotes').evaluate((node) => node.scrollIntoView(false));
  await captureScreen(page, 'listing-seller-and-location');

  await page.getByText('Similar listings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'listing-related');

  await pressButton(page, /^See all/);
  await captureScreen(page, 'listing-seller');
});

test('listings with long titles and no photos', async ({ page, backend }) => {
  const cityId = (await backend.allocateCity()).id;
  const user = await createTestUser(backend);
  const title = 'Exceptionally well-preserved '.repeat(4).slice(0, 100);
  for (const price of [0, 9_999_990_050])
    await createTestListing(user, { cityId, title, price, dealType: 'rent', district: title });
  await openApp(page, backend, { path: '/market', cityId, user });
  await expect(page.getByText('2 listings')).toBeVisible();
  await captureScreen(page, 'market-long-titles');

  await pressButton(page, /Exceptionally/);
  await captureScreen(page, 'listing-long-title');
});

test('my listings', async ({ page, backend }) => {
  const user = await createTestUser(backend, { email: DEMO_ACCOUNTS.customer.email });
  await openApp(page, backend, { path: '/my-listings', user });
  await expect(page.getByText('Blue mid-century armchair')).toBeVisible();
  await captureScreen(page, 'my-listings');

  await page.getByRole('radio', { name: /Expired/ }).click();
  await pressButton(page, /Match soccer ball/);
  await captureScreen(page, 'listing-expired');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'listing-edit');
});

test('listing form', async ({ page, backend }) => {
  const user = await createTestUser(backend, { email: DEMO_ACCOUNTS.owner.email });
  await openApp(page, backend, { path: '/listings/new?kind=realestate', user });
  await page.getByRole('radio', { name: 'For rent' }).click();
  await captureScreen(page, 'listing-form-kind');

  await goToStep(page, 2);
  await addPhotos(page, [
    'nathan-fertig-249917-unsplash.jpg',
    'benjamin-voros-310026-unsplash.jpg',
  ]);
  await page.getByRole('textbox', { name: 'Title' }).fill('Furnished apartment above the bakery');
  await captureScreen(page, 'listing-form-description');

  await goToStep(page, 3);
  await page.getByRole('textbox', { name: 'District' }).fill('linc');
  await pressButton(page, 'Add a pin');
  await captureScreen(page, 'listing-form-location');

  await page.getByRole('radio', { name: 'Lincoln Park' }).click();
  await goToStep(page, 4);
  await page.getByRole('textbox', { name: 'Rent per month' }).fill('1950');
  await pressButton(page, 'Next');
  await captureScreen(page, 'listing-form-details');

  await page.getByRole('textbox', { name: 'Rooms' }).fill('3');
  await page.getByRole('textbox', { name: 'Area' }).fill('780');
  await goToStep(page, 5);
  await captureScreen(page, 'listing-form-preview');

  await page.reload();
  await expect(page.getByText('We kept what you entered last time.')).toBeVisible();
  await captureScreen(page, 'listing-form-restored');
});
