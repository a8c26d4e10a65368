import type { Page } from '@townlane/contract';
import { DEMO_ACCOUNTS } from '@townlane/dev/demo/accounts';
import { readSuccessBody, type ApiClient } from '@townlane/dev/testing/apiClient';
import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import type { RemoteBackend } from '@townlane/dev/testing/remoteBackend';

import { findDemoBusinessId } from './findDemoBusinessId';
import type { ScreenFixture } from './screens';

/** The item of the list at `path` that has `title`, or by default the first. */
async function fetchItem(client: ApiClient, path: string, title?: string) {
  const { items } = await readSuccessBody<Page<{ id: string; title?: string }>>(client.get(path));
  const item = title ? items.find((candidate) => candidate.title === title) : items[0];
  if (!item) throw new Error(`The demo data has no matching item at ${path}`);
  return item;
}

/** The demo accounts, and one demo record of each kind that a screen can show. */
export async function loadDemoFixture(backend: RemoteBackend): Promise<ScreenFixture> {
  const customer = await createTestUser(backend, { email: DEMO_ACCOUNTS.customer.email });
  const owner = await createTestUser(backend, { email: DEMO_ACCOUNTS.owner.email });
  const moderator = await createTestUser(backend, { email: DEMO_ACCOUNTS.moderator.email });
  const businessId = await findDemoBusinessId(backend, 'Northside Pipe Works');

  const records = {
    business: { id: businessId },
    listing: await fetchItem(customer, `/listings?cityId=${CHICAGO_ID}&kind=car`),
    campaign: await fetchItem(customer, `/campaigns?cityId=${CHICAGO_ID}`),
    event: await fetchItem(customer, `/events?cityId=${CHICAGO_ID}`),
    request: await fetchItem(customer, '/quote-requests', 'Replace kitchen faucet'),
    conversation: await fetchItem(customer, '/conversations'),
    savedSearch: await fetchItem(customer, '/saved-searches'),
    inboxRequest: await fetchItem(owner, `/businesses/${businessId}/quote-requests?state=new`),
    report: await fetchItem(moderator, '/reports'),
  };
  return { cityId: CHICAGO_ID, users: { customer, owner, moderator }, records };
}
