import { createTestConversation, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { acceptTestOffer } from '@townlane/dev/testing/factories/quotes';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario, sendTestOffer } from '@townlane/dev/testing/quoteScenarios';
import { describe, expect, it } from 'vitest';

import { fetchInbox, fetchRequest } from '../support/quotes';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser } from '../support/sockets';

const server = await setUpTestServer();

/** The owner has opened a conversation about the request. */
async function createQuestionScenario() {
  const scenario = await createQuoteScenario(server);
  const { owner, request } = scenario;
  const conversation = await createTestConversation(owner, {
    requestId: request.id,
    businessId: owner.businessId,
  });
  return { ...scenario, conversation };
}

describe('the user id of a request’s customer', () => {
  it('is absent from the request that a matching business reads', async () => {
    const { customer, owner, request } = await createQuoteScenario(server);

    const views = [await fetchRequest(owner, request), await fetchInbox(owner)];

    expect(JSON.stringify(views)).not.toContain(customer.id);
  });

  it('is absent from a conversation that the business opens', async () => {
    const { customer, conversation } = await createQuestionScenario();

    expect(JSON.stringify(conversation)).not.toContain(customer.id);
  });

  it('is absent from the typing and read frames that the business receives', async () => {
    const { customer, owner, conversation } = await createQuestionScenario();
    const ownerSocket = await connectUser(server, owner);
    const customerSocket = await connectUser(server, customer);

    customerSocket.sendFrame({ type: 'typing', conversationId: conversation.id });
    customerSocket.sendFrame({ type: 'read', conversationId: conversation.id, sequenceNumber: 0 });

    const frames = [await ownerSocket.takeFrame('typing'), await ownerSocket.takeFrame('read')];
    expect(JSON.stringify(frames)).not.toContain(customer.id);
  });

  it('reaches a business that the customer writes to', async () => {
    const { customer, owner, conversation } = await createQuestionScenario();

    await sendTestMessage(server, customer, conversation.id, 'It is a single-handle faucet.');

    expect((await owner.get(`/conversations/${conversation.id}`)).body).toMatchObject({
      memberIds: [customer.id, owner.id],
      peer: { id: customer.id, displayName: 'Dana' },
    });
  });

  it('reaches the business that the customer hires', async () => {
    const { customer, owner, request, conversation } = await createQuestionScenario();

    await acceptTestOffer(customer, (await sendTestOffer(owner, request)).id);

    expect((await fetchRequest(owner, request)).customerId).toBe(customer.id);
    expect((await owner.get(`/conversations/${conversation.id}`)).body.peer.id).toBe(customer.id);
  });

  it('does not give a second account the full name through a block', async () => {
    const { customer } = await createQuoteScenario(server);
    const stranger = await createTestUser(server);

    await stranger.put(`/blocks/${customer.id}`);

    expect((await stranger.get('/blocks')).body.items[0].displayName).toBe('Dana');
  });
});
