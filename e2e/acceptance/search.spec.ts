import type { Page } from '@playwright/test';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import type { RemoteBackend } from '@townlane/dev/testing/remoteBackend';

import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

/** Opens the map of a new city with one business north of its centre and one south. */
async function openMap(page: Page, backend: RemoteBackend) {
  const { id: cityId, lat, lng } = await backend.allocateCity();
  const owner = await createTestUser(backend);
  await createTestBusiness(owner, { name: 'North Drains', cityId, lat: lat + 0.03, lng });
  await createTestBusiness(owner, { name: 'South Drains', cityId, lat: lat - 0.03, lng });
  await openApp(page, backend, { path: '/search?sort=distance', cityId });
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await expect(page.getByTestId('map').getByRole('button', { name: /Drains/ })).toHaveCount(2);
}

async function dragVertically(page: Page, fromY: number, toY: number) {
  await page.mouse.move(80, fromY);
  await page.mouse.down();
  await page.mouse.move(80, toY, { steps: 10 });
  await page.mouse.up();
}

test('a new user finds a plumber despite a typo, and opens it from the map', async ({
  page,
  backend,
}) => {
  const name = 'Wicker Park Drains';
  const business = await createTestBusiness(await createTestUser(backend), {
    name,
    lat: 41.91,
    lng: -87.72,
  });
  await openApp(page, backend, { cityId: null });

  await page.getByRole('searchbox').fill('chicago');
  await page.getByText('Chicago', { exact: true }).click();
  await page
    .getByRole('button', { name: /^Search:/ })
    .first()
    .click();
  await page.getByRole('searchbox').pressSequentially('plumbr');
  await expect(page.getByText('Showing results for plumber')).toBeVisible();
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await page.getByTestId('map').getByRole('button', { name }).click();
  await page.getByTestId('map-preview').getByText(name).click();

  await expect(page).toHaveURL(new RegExp(`/businesses/${business.id}$`));
  await expect(page.getByRole('heading', { name }).first()).toBeVisible();
});

test('dragging the map offers to search the new area', async ({ page, backend }) => {
  await openMap(page, backend);

  await dragVertically(page, 220, 620);
  await page.getByRole('button', { name: 'Search this area' }).click();
  await page.getByRole('button', { name: 'List', exact: true }).click();

  await expect(page.getByRole('button', { name: /Drains/ })).toHaveText([/North Drains/]);
});

test('swiping down dismisses the preview card', async ({ page, backend }) => {
  await openMap(page, backend);
  await page.getByRole('button', { name: 'North Drains' }).click();
  await page.getByTestId('map-preview').getByText('North Drains').hover();

  await dragVertically(page, 700, 840);

  await expect(page.getByTestId('map-preview')).toHaveCount(0);
  await expect(page.getByTestId('map')).toBeVisible();
});
