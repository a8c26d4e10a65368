import { createApiClient } from '@townlane/dev/testing/apiClient';
import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const PAGES = [
  { name: 'business', resource: 'businesses', q: 'Northside Pipe Works' },
  { name: 'unclaimed-business', resource: 'businesses', q: 'Copper Kettle Tea Room' },
  { name: 'listing', resource: 'listings', q: 'Tan leather sofa' },
  { name: 'campaign', resource: 'campaigns' },
  { name: 'event', resource: 'events' },
];

for (const { name, resource, q } of PAGES) {
  test(`shared ${name}`, async ({ page, backend }) => {
    const { body } = await createApiClient(backend.apiUrl).get(`/${resource}`, {
      cityId: CHICAGO_ID,
      q,
    });
    await page.goto(`${backend.apiUrl}/share/${resource}/${body.items[0].id}`);
    await expect(page.getByRole('link', { name: 'Open in Townlane' })).toBeVisible();
    await captureScreen(page, `share-${name}`);
  });
}

test('shared record that is gone', async ({ page, backend }) => {
  await page.goto(`${backend.apiUrl}/share/listings/unknown`);
  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await captureScreen(page, 'share-not-found');
});
