import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import { openApp } from '../../support/openApp';
import { openScreen, type ScreenName } from '../../support/screens';

test.describe.configure({ mode: 'parallel' });

const RECORD_SCREENS: ScreenName[] = [
  'business',
  'reviews',
  'listing',
  'campaign',
  'event',
  'saved-search',
  'story-viewer',
  'quote-request',
  'conversation',
];

for (const name of RECORD_SCREENS) {
  test(`${name} with an unknown id`, async ({ page, backend, demoFixture }) => {
    await openScreen(page, backend, name, { ...demoFixture, records: {} });
    await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
    await captureScreen(page, `not-found-${name}`);
  });
}

test('a link to an unknown screen', async ({ page, backend }) => {
  await openApp(page, backend, { path: '/unknown' });
  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await captureScreen(page, 'not-found-route');
});

for (const name of ['favourites', 'notifications', 'dashboard', 'listing-form'] as const) {
  test(`${name} as a guest`, async ({ page, backend, demoFixture }) => {
    await openScreen(page, backend, name, { ...demoFixture, users: {} });
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    await captureScreen(page, `guest-${name}`);
  });
}

for (const name of ['business-editor', 'moderation'] as const) {
  test(`${name} refuses a customer`, async ({ page, backend, demoFixture }) => {
    const { customer } = demoFixture.users;
    const users = { owner: customer, moderator: customer };
    await openScreen(page, backend, name, { ...demoFixture, users });
    await expect(page.getByRole('button', { name: 'Go back' })).toBeVisible();
    await captureScreen(page, `refusal-${name}`);
  });
}
