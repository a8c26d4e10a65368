import { DEMO_ACCOUNTS } from '@townlane/dev/demo/accounts';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { captureScreen } from '../support/captureScreen';
import { findDemoBusinessId } from '../support/findDemoBusinessId';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('review list and form', async ({ page, backend }) => {
  const path = `/businesses/${await findDemoBusinessId(backend, 'Northside Pipe Works')}/reviews`;
  await openApp(page, backend, { path, user: await createTestUser(backend) });
  await expect(page.getByText(/Our water heater gave out/)).toBeVisible();
  await captureScreen(page, 'reviews');

  await page.getByRole('radio', { name: '2 stars' }).click();
  await expect(page.getByText('No 2-star reviews')).toBeVisible();
  await captureScreen(page, 'reviews-empty');

  await page.getByRole('button', { name: 'Write review' }).click();
  await page.getByLabel('Your rating').getByRole('radio', { name: '4 stars' }).click();
  await captureScreen(page, 'review-form');
});

test('owner’s reply', async ({ page, backend }) => {
  const user = await createTestUser(backend, { email: DEMO_ACCOUNTS.owner.email });
  const path = `/businesses/${await findDemoBusinessId(backend, 'Rye & Co')}/reviews`;
  await openApp(page, backend, { path, user });
  await expect(page.getByText(/The caraway rye/)).toBeVisible();
  await captureScreen(page, 'reviews-owner');

  await page.getByRole('button', { name: 'Reply' }).first().click();
  await expect(page.getByLabel('Your reply')).toBeVisible();
  await captureScreen(page, 'review-reply-form');
});
