import { DEMO_ACCOUNTS } from '@townlane/dev/demo/accounts';
import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('Profile of a guest', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/profile' });
  await expect(page.getByText('Make Townlane yours')).toBeVisible();
  await captureScreen(page, 'profile-guest');

  await page.getByRole('button', { name: /Appearance/ }).click();
  await captureScreen(page, 'profile-appearance');
});

test('Profile of an owner', async ({ page, backend }) => {
  const user = await createTestUser(backend, { email: DEMO_ACCOUNTS.owner.email });
  await openApp(page, backend, { path: '/profile', user });
  await expect(page.getByText('Owner dashboard')).toBeVisible();
  await captureScreen(page, 'profile');

  await page.getByText('Edit profile').click();
  await captureScreen(page, 'profile-edit');
});

test('Favourites', async ({ page, backend }) => {
  const user = await createTestUser(backend);
  await openApp(page, backend, { path: '/favourites', user });
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await captureScreen(page, 'favourites-empty');

  const { body: home } = await user.get(`/cities/${CHICAGO_ID}/home`);
  const deletedListing = await createTestListing(user);
  for (const { id } of home.topRatedBusinesses) await user.put(`/favourites/business/${id}`);
  for (const { id } of [...home.listings, deletedListing])
    await user.put(`/favourites/listing/${id}`);
  await user.delete(`/listings/${deletedListing.id}`);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Remove from favourites' }).first()).toBeVisible();
  await captureScreen(page, 'favourites-businesses');

  await page.getByRole('tab', { name: 'Listings' }).click();
  await captureScreen(page, 'favourites-listings');
});
