import { getDistanceMeters } from '@townlane/contract';
import { MONTEVIDEO_ID } from '@townlane/dev/testing/cityIds';
import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('a registered business appears in Search and on the Map at its geocoded pin', async ({
  page,
  backend,
}) => {
  const name = 'Café Independencia';
  const user = await createTestUser(backend);
  const nextButton = page.getByRole('button', { name: 'Next' });
  await openApp(page, backend, { cityId: MONTEVIDEO_ID, user });

  await page.getByRole('button', { name: 'Register your business' }).click();
  await page.getByLabel('Business name').fill(name);
  await page.getByRole('button', { name: /^Category/ }).click();
  await page.getByRole('searchbox').fill('cafe');
  await page.getByRole('radio', { name: 'Cafés' }).click();
  await nextButton.click();
  await page.getByLabel('Address').fill('Av. 18 de Julio 841');
  await expect(page.getByText('The pin is set')).toBeVisible();
  await nextButton.click();
  await page.getByLabel('Phone').fill('2900 0000');
  await nextButton.click();
  await expect(page.getByText('Step 4 of 5')).toBeVisible();
  await nextButton.click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page
    .getByRole('button', { name: /^Search:/ })
    .first()
    .click();
  await page.getByRole('searchbox').fill('independencia');

  await expect(page.getByRole('button', { name })).toBeVisible();
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await expect(page.getByTestId('map').getByRole('button', { name })).toBeInViewport();
  const [pin] = (await user.get('/businesses/map', { cityId: MONTEVIDEO_ID })).body.items;
  expect(getDistanceMeters(pin, { lat: -34.90623, lng: -56.19849 })).toBeLessThan(50);
});

test('reviews of 4 and 2 stars show as 3.0 from 2 reviews', async ({ page, backend }) => {
  const { id } = await createTestBusiness(await createTestUser(backend));

  for (const stars of [4, 2]) {
    await openApp(page, backend, {
      path: `/businesses/${id}`,
      user: await createTestUser(backend),
    });
    await page.getByRole('button', { name: 'Write review' }).click();
    await page.getByRole('radio', { name: `${stars} stars` }).click();
    await page.getByLabel('Your review').fill('They fixed our kitchen sink.');
    await page.getByRole('button', { name: 'Post review' }).click();
    await expect(page.getByRole('button', { name: 'Edit review' })).toBeVisible();
  }

  await expect(page.getByText('3.0 (2)').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('2 reviews')).toBeVisible();
});

test('an owner is not offered a review of their own business', async ({ page, backend }) => {
  const user = await createTestUser(backend);
  const { id } = await createTestBusiness(user);

  await openApp(page, backend, { path: `/businesses/${id}`, user });

  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /review/i })).toHaveCount(0);
});

test('dragging an approximate pin makes it exact', async ({ page, backend }) => {
  const user = await createTestUser(backend);
  const { id, lng } = await createTestBusiness(user);
  await openApp(page, backend, { path: `/businesses/${id}/edit`, user });
  const pin = page.getByRole('img', { name: 'Map pin' });

  await pin.hover();
  const { x, y } = await pin.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 100, y, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Changes saved')).toBeVisible();
  const { body: business } = await user.get(`/businesses/${id}`);
  expect(business.locationPrecision).toBe('address');
  expect(business.lng).toBeGreaterThan(lng);
});
