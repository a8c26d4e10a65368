import { acceptTestOffer } from '@townlane/dev/testing/factories/quotes';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import type { JobName } from '../../src/jobs/jobPayloads';
import { runQueuedJobs } from '../support/jobs';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

/** Runs the queued jobs called `name`, and returns the payloads that mention `id`. */
async function collectPayloads(name: JobName, id: string) {
  const payloads: unknown[] = [];
  await runQueuedJobs(server, { [name]: (payload) => void payloads.push(payload) });
  return payloads.filter((payload) => JSON.stringify(payload).includes(id));
}

describe('notification jobs of quotes', () => {
  it('enqueues one for a new request', async () => {
    const { request } = await createQuoteScenario(server);

    const payloads = await collectPayloads('notify_quote_request_created', request.id);

    expect(payloads).toEqual([{ requestId: request.id }]);
  });

  it('enqueues one for a new offer', async () => {
    const { owner, request } = await createQuoteScenario(server);

    const offer = await sendTestOffer(owner, request);

    expect(await collectPayloads('notify_offer_sent', offer.id)).toEqual([{ offerId: offer.id }]);
  });

  it('enqueues one for all decided offers, even when the accept is repeated', async () => {
    const { customer, owner, rival, request } = await createQuoteScenario(server);
    const offer = await sendTestOffer(owner, request);
    const rivalOffer = await sendTestOffer(rival, request);

    await acceptTestOffer(customer, offer.id);
    await acceptTestOffer(customer, offer.id);

    const payloads = await collectPayloads('notify_offers_decided', offer.id);
    expect(payloads).toEqual([{ offerIds: [offer.id, rivalOffer.id] }]);
  });

  it('enqueues one for the offers of a cancelled request', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);
    const offer = await sendTestOffer(owner, request);

    await customer.post(`/quote-requests/${request.id}/cancel`);

    const payloads = await collectPayloads('notify_offers_decided', offer.id);
    expect(payloads).toEqual([{ offerIds: [offer.id] }]);
  });
});
