import { EVANSTON_ID } from '@townlane/dev/testing/cityIds';
import { readSuccessBody } from '@townlane/dev/testing/apiClient';
import { createTestPublisher } from '@townlane/dev/testing/factories/promotions';
import { createTestUser } from '@townlane/dev/testing/factories/users';

import { captureScreen } from '../../support/captureScreen';
import { expect, test } from '../../support/fixtures';
import { openScreen, type ScreenFixture, type ScreenName } from '../../support/screens';

test.describe.configure({ mode: 'parallel' });

// The empty states that no feature's flow shows.
const EMPTY_STATES: [name: ScreenName, expectedText: string][] = [
  ['campaigns', 'No campaigns right now'],
  ['events', 'Nothing planned yet'],
  ['my-events', 'No plans yet'],
  ['my-listings', 'Post a listing'],
  ['seller', 'Nothing listed right now'],
  ['saved-search', 'No matches right now'],
  ['blocked-users', 'You haven’t blocked anyone'],
  ['story-viewer', 'This story is gone'],
  ['owner-campaigns', 'Run your first campaign'],
  ['owner-events', 'Bring people together'],
  ['owner-stories', 'Show what’s new today'],
];

let fixture: ScreenFixture;

test.beforeAll(async ({ backend }) => {
  const { owner, business } = await createTestPublisher(backend);
  const customer = await createTestUser(backend);
  const savedSearch = await readSuccessBody(
    customer.post('/saved-searches', { cityId: EVANSTON_ID, q: 'sofa' }),
  );
  fixture = { cityId: EVANSTON_ID, users: { customer, owner }, records: { business, savedSearch } };
});

for (const [name, expectedText] of EMPTY_STATES) {
  test(`${name} when empty`, async ({ page, backend }) => {
    await openScreen(page, backend, name, fixture);
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await captureScreen(page, `empty-${name}`);
  });
}

test('moderation when empty', async ({ page, backend, demoFixture }) => {
  // All tests share one queue, which holds the demo reports.
  await page.route(`${backend.apiUrl}/reports`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openScreen(page, backend, 'moderation', demoFixture);
  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();
  await captureScreen(page, 'empty-moderation');
});
