import type { Page } from '@playwright/test';
import { DEMO_ACCOUNTS } from '@townlane/dev/demo/accounts';
import { createTestUser, type TestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import type { RemoteBackend } from '@townlane/dev/testing/remoteBackend';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

/** Shows the user's first email, with its links pointing at the test server. */
async function openEmail(page: Page, backend: RemoteBackend, user: TestUser) {
  await expect.poll(() => backend.listMails(user.email)).not.toEqual([]);
  const [mail] = await backend.listMails(user.email);
  await page.setContent(mail?.html.replaceAll('http://townlane.example', backend.apiUrl) ?? '');
}

test('Notifications of a customer', async ({ page, backend }) => {
  const user = await createTestUser(backend, { email: DEMO_ACCOUNTS.customer.email });
  await openApp(page, backend, { user });
  const bell = page.getByRole('button', { name: /^Notifications, \d+ unread/ });
  await expect(bell).toBeVisible();
  await captureScreen(page, 'notifications-bell');

  await bell.click();
  await expect(page.getByText('New match for “sofa”')).toBeVisible();
  await captureScreen(page, 'notifications');
});

test('Notifications of an owner', async ({ page, backend }) => {
  const user = await createTestUser(backend, { email: DEMO_ACCOUNTS.owner.email });
  await openApp(page, backend, { path: '/notifications', user });
  await expect(page.getByText('Dana accepted your offer').first()).toBeAttached();
  await captureScreen(page, 'notifications-owner');
});

test('Notification settings', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/notifications', user: await createTestUser(backend) });
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await expect(page.getByText('Expiring listings')).toBeVisible();
  await captureScreen(page, 'notification-settings');
});

test('Saved searches', async ({ page, backend }) => {
  const user = await createTestUser(backend, { email: DEMO_ACCOUNTS.customer.email });
  await openApp(page, backend, { path: '/saved-searches', user });
  await expect(page.getByText('“sofa”')).toBeVisible();
  await captureScreen(page, 'saved-searches');

  await page.getByText('Cars', { exact: true }).click();
  await expect(page.getByRole('button', { name: /Honda Civic/ })).toBeVisible();
  await captureScreen(page, 'saved-search-matches');
});

test('Saving a search', async ({ page, backend }) => {
  const user = await createTestUser(backend);
  await openApp(page, backend, { path: '/saved-searches', user, hasSeenPushPrompt: false });
  await expect(page.getByText('No saved searches yet')).toBeVisible();
  await captureScreen(page, 'saved-searches-empty');

  await page.getByRole('button', { name: 'Search listings' }).click();
  await page.getByRole('button', { name: 'Save search' }).click();
  await expect(page.getByText('Turn on notifications?')).toBeVisible();
  await captureScreen(page, 'push-prompt');

  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByPlaceholder('Search listings').fill('harpsichord');
  await expect(page.getByText('Tell me about new matches')).toBeVisible();
  await captureScreen(page, 'saved-search-invitation');
});

test('Notification emails', async ({ page, backend }) => {
  const { customer, owner, request } = await createQuoteScenario(backend);
  await openEmail(page, backend, owner);
  await captureScreen(page, 'email-quote-request');

  await page.getByRole('link', { name: 'Send an offer' }).click();
  await captureScreen(page, 'email-open-app');

  await sendTestOffer(owner, request);
  await openEmail(page, backend, customer);
  await captureScreen(page, 'email-offer');
});

test('Unsubscribe', async ({ page, backend }) => {
  const { owner } = await createQuoteScenario(backend);
  await openEmail(page, backend, owner);

  await page.getByRole('link', { name: 'Unsubscribe' }).click();
  await captureScreen(page, 'unsubscribe');

  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(page.getByText('You’re unsubscribed')).toBeVisible();
  await captureScreen(page, 'unsubscribe-done');
});
