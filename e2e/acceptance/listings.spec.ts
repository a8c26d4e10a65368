import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { expect, test } from '../support/fixtures';
import { goToStep } from '../support/listingForm';
import { openApp } from '../support/openApp';

test('a car published for rent shows under Cars with Rent and not with Sale', async ({
  page,
  backend,
}) => {
  const city = await backend.allocateCity();
  const user = await createTestUser(backend);
  await openApp(page, backend, { path: '/market', cityId: city.id, user });

  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.getByRole('radio', { name: 'Car' }).click();
  await page.getByRole('radio', { name: 'For rent' }).click();
  await goToStep(page, 2);
  await page.getByRole('textbox', { name: 'Title' }).fill('Honda Civic for weekends');
  await goToStep(page, 3);
  await goToStep(page, 4);
  await page.getByRole('textbox', { name: 'Rent per day' }).fill('45');
  await page.getByRole('textbox', { name: 'Year' }).fill('2019');
  await page.getByRole('textbox', { name: 'Mileage' }).fill('48,200');
  await goToStep(page, 5);
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Active · 60 days left')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  const card = page.getByRole('button', { name: /Honda Civic for weekends/ });
  await page.getByRole('tab', { name: 'Cars' }).click();
  await page.getByRole('tab', { name: 'Rent' }).click();
  await expect(card).toContainText('$45 / day');

  await page.getByRole('tab', { name: 'Sale' }).click();
  await expect(page.getByText('No listings match')).toBeVisible();
  await expect(card).toBeHidden();
});

test('a listing’s gallery opens on the photo that was swiped to', async ({ page, backend }) => {
  const seller = await createTestUser(backend);
  const photoUrls = [await uploadTestImage(seller), await uploadTestImage(seller)];
  const listing = await createTestListing(seller, { photoUrls });
  await openApp(page, backend, { path: `/listings/${listing.id}` });
  await expect(page.getByText('1 / 2')).toBeVisible();

  await page.getByRole('button', { name: 'Open photo 1 of 2' }).hover();
  await page.mouse.move(340, 180);
  await page.mouse.down();
  await page.mouse.move(40, 180, { steps: 12 });
  await expect(page.getByLabel('Open photo 2 of 2')).toBeInViewport({ ratio: 0.6 });
  await page.mouse.up();

  await expect(page.getByText('2 / 2')).toBeVisible();
  await page.getByLabel('Open photo 2 of 2').click();
  await expect(page.getByText('2 / 2')).toHaveCount(2);
});
