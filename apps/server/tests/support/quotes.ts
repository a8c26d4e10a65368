import type {
  ComparedOffer,
  CreateOfferInput,
  CustomerQuoteRequest,
  InboxRequest,
  InboxState,
  Page,
} from '@townlane/contract';
import { readSuccessBody, type ApiClient } from '@townlane/dev/testing/apiClient';
import { buildOfferInput } from '@townlane/dev/testing/factories/quotes';
import type { TestOwner } from '@townlane/dev/testing/quoteScenarios';
import type { TestServer } from '@townlane/dev/testing/testServer';

interface Entity {
  id: string;
}

export function postOffer(
  owner: TestOwner,
  request: Entity,
  overrides: Partial<CreateOfferInput> = {},
) {
  const input = buildOfferInput({ businessId: owner.businessId, ...overrides });
  return owner.post(`/quote-requests/${request.id}/offers`, input);
}

export function fetchRequest(user: ApiClient, request: Entity) {
  return readSuccessBody<CustomerQuoteRequest>(user.get(`/quote-requests/${request.id}`));
}

export async function fetchOffers(user: ApiClient, request: Entity) {
  const response = user.get(`/quote-requests/${request.id}/offers`);
  return (await readSuccessBody<Page<ComparedOffer>>(response)).items;
}

export async function fetchInbox(owner: TestOwner, state?: InboxState) {
  const response = owner.get(`/businesses/${owner.businessId}/quote-requests`, { state });
  return (await readSuccessBody<Page<InboxRequest>>(response)).items;
}

export async function hideRow(
  server: TestServer,
  table: 'businesses' | 'quote_requests',
  id: string,
) {
  const sql = `UPDATE ${table} SET hidden_reason = 'Spam' WHERE id = $1`;
  await server.dependencies.pool.query(sql, [id]);
}
