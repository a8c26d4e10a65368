import type { Page } from '@playwright/test';
import { DEMO_ACCOUNTS } from '@townlane/dev/demo/accounts';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { captureScreen } from '../support/captureScreen';
import { findDemoBusinessId } from '../support/findDemoBusinessId';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

async function scrollToText(page: Page, text: string, block = 'center') {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element, block) => element.scrollIntoView({ block }), block);
}

test('business page', async ({ page, backend }) => {
  const businessId = await findDemoBusinessId(backend, 'Northside Pipe Works');
  await openApp(page, backend, { path: `/businesses/${businessId}` });
  await expect(page.getByRole('button', { name: /^See all \d+ reviews/ })).toBeVisible();
  await captureScreen(page, 'business');

  await page.getByRole('button', { name: /^(Open until|Closed|Closes soon)/ }).click();
  await captureScreen(page, 'business-hours');
  await page.getByRole('button', { name: 'Close sheet' }).click();

  await scrollToText(page, 'Reviews');
  await captureScreen(page, 'business-reviews');
});

test('imported business', async ({ page, backend }) => {
  const businessId = await findDemoBusinessId(backend, 'Cardamom Chai House');
  const importedFields = {
    name: 'Cardamom Chai House, Reading Room and Neighborhood Samosa Counter of Greater West Town Chicago, Inc.',
    ownerId: null,
    description: '',
    phone: null,
    website: null,
    hours: null,
    logoUrl: null,
    photoUrls: [],
    locationPrecision: 'street',
    attribution: 'City business license register',
  };
  await page.route(`${backend.apiUrl}/businesses/${businessId}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...importedFields } });
  });

  await openApp(page, backend, { path: `/businesses/${businessId}` });
  await expect(page.getByText('Hours not listed')).toBeVisible();
  await captureScreen(page, 'business-imported');
});

test('business registration', async ({ page, backend }) => {
  const goToNextStep = () => page.getByRole('button', { name: 'Next' }).click();
  await openApp(page, backend, { path: '/businesses/new', user: await createTestUser(backend) });
  await goToNextStep();
  await captureScreen(page, 'business-form-errors');

  await page.getByLabel('Business name').fill('Northside Pipeworks');
  await page.getByRole('button', { name: /^Category/ }).click();
  await page.getByRole('searchbox').fill('plum');
  await page.getByRole('radio', { name: 'Plumbing' }).click();
  await page.getByLabel('Description').fill('Leaks, drains and water heaters, seven days a week.');
  await goToNextStep();
  await page.getByLabel('Address').fill('1840 N Hals');
  await expect(page.getByRole('radio', { name: /Halsted/ })).toBeVisible();
  await captureScreen(page, 'business-form-suggestions');

  await page.getByRole('radio', { name: /Halsted/ }).click();
  await scrollToText(page, 'Pin on the map', 'start');
  await captureScreen(page, 'business-form-pin');

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 41.9152, longitude: -87.6485 });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('The pin is set')).toBeVisible();
  await goToNextStep();
  await page.getByLabel('Phone').fill('(312) 555-0188');
  await page.getByRole('radio', { name: 'Weekdays' }).click();
  await captureScreen(page, 'business-form-contact');

  await page.getByRole('button', { name: /^Friday/ }).click();
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await page.getByRole('button', { name: 'Add hours' }).click();
  await captureScreen(page, 'business-form-hours');

  await page.getByRole('button', { name: 'Apply to 2 days' }).click();
  await goToNextStep();
  await captureScreen(page, 'business-form-photos');

  await goToNextStep();
  await expect(page.getByText('Is it already listed?')).toBeVisible();
  await captureScreen(page, 'business-form-preview');
});

test('business editor', async ({ page, backend }) => {
  const user = await createTestUser(backend, { email: DEMO_ACCOUNTS.owner.email });
  const businessId = await findDemoBusinessId(backend, 'Rye & Co');
  await openApp(page, backend, { path: `/businesses/${businessId}`, user });
  await expect(page.getByRole('button', { name: 'Dashboard' })).toBeVisible();
  await captureScreen(page, 'business-owner');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await expect(page.getByLabel('Business name')).toHaveValue('Rye & Co');
  await captureScreen(page, 'business-editor');

  await page.getByRole('button', { name: 'Delete business' }).click();
  await captureScreen(page, 'business-delete');
});
