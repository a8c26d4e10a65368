import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import { reportOffline } from '../../support/reportOffline';
import { openScreen, type ScreenName } from '../../support/screens';
import { waitForContent } from '../../support/waitForContent';

test.describe.configure({ mode: 'parallel' });

// One screen for each layout that surrounds the shared error and offline states.
const LAYOUT_SCREENS: ScreenName[] = [
  'home',
  'market',
  'quotes',
  'search',
  'city-picker',
  'events',
  'business',
  'reviews',
  'listing',
  'quote-request',
  'conversation',
  'dashboard',
  'inbox',
  'owner-events',
  'moderation',
  'business-editor',
];

// These differ from one of the above only in their skeleton.
const SKELETON_SCREENS: ScreenName[] = [
  'market-cars',
  'favourites',
  'my-listings',
  'market-jobs',
  'messages',
  'categories',
  'seller',
  'campaigns',
  'notifications',
  'notification-settings',
  'saved-searches',
  'saved-search',
  'blocked-users',
  'terms',
  'inbox-request',
  'owner-stories',
  'report',
  'story-form',
  'story-viewer',
];

for (const name of [...LAYOUT_SCREENS, ...SKELETON_SCREENS]) {
  test(`${name} while loading`, async ({ page, backend, demoFixture }) => {
    await page.route(`${backend.apiUrl}/**`, () => {});
    await openScreen(page, backend, name, demoFixture);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await captureScreen(page, `loading-${name}`);
  });
}

for (const name of LAYOUT_SCREENS) {
  test(`${name} after an error`, async ({ page, backend, demoFixture }) => {
    await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
    await openScreen(page, backend, name, demoFixture);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, `error-${name}`);
  });

  test(`${name} offline with a cache`, async ({ page, backend, demoFixture }) => {
    await openScreen(page, backend, name, demoFixture);
    await waitForContent(page);
    await page.evaluate(reportOffline);
    await expect(page.getByRole('alert').getByText('You’re offline').last()).toBeVisible();
    await captureScreen(page, `offline-cached-${name}`);
  });

  test(`${name} offline without a cache`, async ({ page, backend, demoFixture }) => {
    await page.addInitScript(reportOffline);
    await openScreen(page, backend, name, demoFixture);
    await expect(page.getByRole('heading', { name: 'Not saved for offline' })).toBeVisible();
    await captureScreen(page, `offline-uncached-${name}`);
  });
}
