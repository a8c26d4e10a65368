import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('city picker', async ({ page, backend }) => {
  await openApp(page, backend, { cityId: null });
  await expect(page.getByText('Suggested cities')).toBeVisible();
  await captureScreen(page, 'city-first-launch');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await captureScreen(page, 'city-location-denied');

  await page.getByRole('searchbox').fill('zzzzqq');
  await expect(page.getByText('No city by that name')).toBeVisible();
  await captureScreen(page, 'city-no-results');
});

test('all categories', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/categories' });
  await expect(page.getByRole('button', { name: 'Bakeries' })).toBeVisible();
  await captureScreen(page, 'categories');
});

test('sign-in', async ({ page, backend }) => {
  const email = 'new.neighbor@example.com';
  await openApp(page, backend, { path: '/sign-in' });
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await captureScreen(page, 'sign-in-email');

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Sign-in code').fill('123');
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel('Sign-in code').fill(await backend.readSignInCode(email));
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await captureScreen(page, 'sign-in-name');
});
