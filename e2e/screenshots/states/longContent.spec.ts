import { captureScreen } from '../../support/captureScreen';
import { createLongContentFixture } from '../../support/createLongContentFixture';
import { test } from '../../support/fixtures';
import { openScreen, type ScreenFixture, type ScreenName } from '../../support/screens';
import { scrollDown } from '../../support/scrollDown';
import { waitForContent } from '../../support/waitForContent';

test.describe.configure({ mode: 'parallel' });

const SCREENS: ScreenName[] = [
  'market',
  'market-cars',
  'market-jobs',
  'quotes',
  'owner-messages',
  'profile',
  'search',
  'reviews',
  'seller',
  'campaigns',
  'campaign',
  'events',
  'story-viewer',
  'quote-request',
  'conversation',
  'my-listings',
  'notifications',
  'saved-searches',
  'saved-search',
  'dashboard',
  'inbox',
  'inbox-request',
  'owner-campaigns',
  'owner-stories',
  'report',
  'offer-form',
  'review-form',
];

const LONG_SCREENS: ScreenName[] = ['home', 'business', 'listing', 'event'];

let fixture: ScreenFixture;

test.beforeAll(async ({ backend }) => {
  fixture = await createLongContentFixture(backend);
});

for (const name of [...SCREENS, ...LONG_SCREENS]) {
  test(`${name} with long content`, async ({ page, backend }) => {
    await openScreen(page, backend, name, fixture);
    await waitForContent(page);
    await captureScreen(page, `long-content-${name}`);
    if (!LONG_SCREENS.includes(name)) return;

    await scrollDown(page);
    await captureScreen(page, `long-content-${name}-scrolled`);
  });
}
