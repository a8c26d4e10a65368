import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import { openApp } from '../../support/openApp';
import { openScreen, type ScreenName } from '../../support/screens';
import { scrollDown } from '../../support/scrollDown';
import { simulateFontScale } from '../../support/simulateFontScale';
import { waitForContent } from '../../support/waitForContent';

test.describe.configure({ mode: 'parallel' });

const LARGEST_ANDROID_FONT_SCALE = 2;

const SCREENS: ScreenName[] = [
  'market',
  'market-cars',
  'market-jobs',
  'quotes',
  'messages',
  'search',
  'categories',
  'city-picker',
  'reviews',
  'seller',
  'campaigns',
  'campaign',
  'events',
  'story-viewer',
  'conversation',
  'my-listings',
  'notifications',
  'notification-settings',
  'saved-searches',
  'delete-data',
  'about',
  'inbox',
  'inbox-request',
  'owner-campaigns',
  'owner-stories',
  'moderation',
  'report',
  'business-form',
  'business-editor',
  'listing-form',
  'quote-form',
  'offer-form',
  'review-form',
  'story-form',
];

// Their sections further down have layouts of their own.
const LONG_SCREENS: ScreenName[] = [
  'home',
  'profile',
  'business',
  'listing',
  'event',
  'quote-request',
  'dashboard',
  'campaign-form',
];

test.beforeEach(({ page }) => simulateFontScale(page, LARGEST_ANDROID_FONT_SCALE));

for (const name of [...SCREENS, ...LONG_SCREENS]) {
  test(`${name} with large text`, async ({ page, backend, demoFixture }) => {
    await openScreen(page, backend, name, demoFixture);
    await waitForContent(page);
    await captureScreen(page, `large-text-${name}`);
    if (!LONG_SCREENS.includes(name)) return;

    await scrollDown(page);
    await captureScreen(page, `large-text-${name}-scrolled`);
  });
}

for (const [name, options] of Object.entries({
  welcome: { cityId: null },
  'sign-in': { path: '/sign-in' },
  'search-suggestions': { path: '/search' },
  guest: { path: '/quotes' },
  'not-found': { path: '/unknown' },
})) {
  test(`${name} with large text`, async ({ page, backend }) => {
    await openApp(page, backend, options);
    await waitForContent(page);
    await captureScreen(page, `large-text-${name}`);
  });
}

const SHEETS: [screenName: ScreenName, buttonName: RegExp][] = [
  ['market-cars', /^Filters/],
  ['business', /^(Open until|Closed|Closes soon)/],
];

for (const [name, buttonName] of SHEETS) {
  test(`${name} sheet with large text`, async ({ page, backend, demoFixture }) => {
    await openScreen(page, backend, name, demoFixture);
    await page.getByRole('button', { name: buttonName }).first().click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, `large-text-${name}-sheet`);
  });
}
