import type { Page } from '@townlane/contract';
import { DEMO_ACCOUNTS } from '@townlane/dev/demo/accounts';
import { readSuccessBody, type ApiClient } from '@townlane/dev/testing/apiClient';
import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import type { RemoteBackend } from '@townlane/dev/testing/remoteBackend';

import { findDemoBusinessId } from './findDemoBusinessId';
import type { ScreenFixture } from './screens';

async function fetchFirstItem(client: ApiClient, path: string) {
  const { items } = await readSuccessBody<Page<{ id: string }>>(client.get(path));
  if (!items[0]) throw new Error(`The demo data has no item at ${path}`);
  return items[0];
}

/** The demo accounts, and one demo record of each kind that a screen can show. */
export async function loadDemoFixture(backend: RemoteBackend): Promise<ScreenFixture> {
  const customer = await createTestUser(backend, { email: DEMO_ACCOUNTS.customer.email });
  const owner = await createTestUser(backend, { email: DEMO_ACCOUNTS.owner.email });
  const moderator = await createTestUser(backend, { email: DEMO_ACCOUNTS.moderator.email });
  const businessId = await findDemoBusinessId(backend, 'Northside Pipe Works');

  const records = {
    business: { id: businessId },
    listing: await fetchFirstItem(customer, `/listings?cityId=${CHICAGO_ID}&kind=car`),
    campaign: await fetchFirstItem(customer, `/campaigns?cityId=${CHICAGO_ID}`),
    event: await fetchFirstItem(customer, `/events?cityId=${CHICAGO_ID}`),
    request: await fetchFirstItem(customer, '/quote-requests'),
    conversation: await fetchFirstItem(customer, '/conversations'),
    savedSearch: await fetchFirstItem(customer, '/saved-searches'),
    inboxRequest: await fetchFirstItem(owner, `/businesses/${businessId}/quote-requests?state=new`),
    report: await fetchFirstItem(moderator, '/reports'),
  };
  return { cityId: CHICAGO_ID, users: { customer, owner, moderator }, records };
}
