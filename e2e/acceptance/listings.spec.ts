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
