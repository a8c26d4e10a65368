import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('a user’s listings leave search as soon as they request deletion', async ({
  page,
  backend,
}) => {
  const { id: cityId } = await backend.allocateCity();
  const user = await createTestUser(backend);
  await createTestListing(user, { cityId, title: 'Walnut writing desk' });
  await createTestListing(await createTestUser(backend), { cityId, title: 'Walnut bookcase' });
  await openApp(page, backend, { path: '/search?tab=listings', cityId, user });
  await page.getByRole('searchbox').fill('walnut');
  await expect(page.getByText('Walnut writing desk').filter({ visible: true })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Yes, delete it' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('tab', { name: 'Market' }).click();
  await page.getByRole('button', { name: /^Search/ }).click();
  await page.getByRole('searchbox').fill('walnut');
  await expect(page.getByRole('button', { name: /Walnut bookcase/ })).toBeVisible();
  await expect(page.getByText('Walnut writing desk')).toHaveCount(0);
});

test('an account deleted on the web can be kept by signing in', async ({ page, backend }) => {
  const { email } = await createTestUser(backend);
  await page.goto(`${backend.apiUrl}/delete-account`);
  await page.getByLabel('Your account’s email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Code').fill(await backend.readSignInCode(email));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Your account is being deleted')).toBeVisible();

  await openApp(page, backend, { path: '/profile' });
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await backend.readSignInCode(email));
  await page.getByRole('button', { name: 'Keep my account' }).click();

  await expect(page.getByText('Edit profile')).toBeVisible();
});
