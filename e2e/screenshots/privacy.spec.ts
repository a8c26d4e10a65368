import { createTestUser } from '@townlane/dev/testing/factories/users';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('Delete my data', async ({ page, backend }) => {
  const user = await createTestUser(backend, { email: 'alex.morgan@example.com' });
  await openApp(page, backend, { path: '/profile', user });
  await expect(page.getByText('Contact support')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my data' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-profile');

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await captureScreen(page, 'privacy-delete');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Yes, delete it' }).click();
  await expect(page.getByText('Your account is being deleted')).toBeVisible();
  await captureScreen(page, 'privacy-deleted');
});

test('Sign-in with a pending deletion', async ({ page, backend }) => {
  const user = await createTestUser(backend, { displayName: 'Jordan Pike' });
  await user.post('/me/delete-request');
  await openApp(page, backend, { path: '/sign-in' });
  await page.getByLabel('Email').fill(user.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await backend.readSignInCode(user.email));
  await expect(page.getByText('Keep your account?')).toBeVisible();
  await captureScreen(page, 'privacy-keep-account');
});

for (const [name, expectedText] of [
  ['about', 'Operated by'],
  ['privacy', 'What we collect'],
  ['terms', 'Deals are between you'],
]) {
  test(`Legal screen ${name}`, async ({ page, backend }) => {
    await openApp(page, backend, { path: `/${name}` });
    await expect(page.getByRole('heading', { name: expectedText })).toBeVisible();
    await captureScreen(page, `legal-${name}`);
  });
}

test('Web privacy notice', async ({ page, backend }) => {
  await page.goto(`${backend.apiUrl}/privacy`);
  await captureScreen(page, 'web-privacy');
});

test('Web deletion', async ({ page, backend }) => {
  const { email } = await createTestUser(backend, {
    email: 'robin.hale@example.com',
    displayName: 'Robin Hale',
  });
  await page.goto(`${backend.apiUrl}/delete-account`);
  await captureScreen(page, 'web-deletion');

  await page.getByLabel('Your account’s email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').fill('12');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'web-deletion-code');

  await page.getByLabel('Code').fill(await backend.readSignInCode(email));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Your account is being deleted')).toBeVisible();
  await captureScreen(page, 'web-deletion-done');
});
