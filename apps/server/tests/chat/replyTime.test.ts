import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import { createTestConversation, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { runPeriodicJob } from '../support/jobs';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser, pingServer } from '../support/sockets';

const server = await setUpTestServer();

/** The owner answers one inquiry after each of `replyMinutes`, and follows up an hour later. */
async function createAnsweredBusiness(replyMinutes) {
  server.clock.setTime(new Date());
  const owner = await createTestUser(server);
  const ownerSocket = await connectUser(server, owner);
  const business = await createTestBusiness(owner);
  for (const minutes of replyMinutes) {
    const customer = await createTestUser(server);
    const { id } = await createTestConversation(customer, { businessId: business.id });
    await sendTestMessage(server, customer, id, 'Are you open?');
    server.clock.advanceTime({ minutes });
    await ownerSocket.sendMessage(id, { text: 'Yes' });
    server.clock.advanceTime({ hours: 1 });
    await ownerSocket.sendMessage(id, { text: 'Until six' });
  }
  await pingServer(ownerSocket);
  return business;
}

async function fetchReplySeconds(business) {
  return (await server.guest.get(`/businesses/${business.id}`)).body.medianReplySeconds;
}

describe('a business’s reply time', () => {
  it.each([
    [[5, 10], null],
    [[5, 600, 15], 900],
    [[5, 10, 20, 600], 900],
  ])('after first replies in %j minutes is %s seconds', async (replyMinutes, expectedSeconds) => {
    const business = await createAnsweredBusiness(replyMinutes);

    expect(await fetchReplySeconds(business)).toBe(expectedSeconds);
  });

  it('disappears without a job once fewer than 3 conversations are within 30 days', async () => {
    const business = await createAnsweredBusiness([5, 10, 15]);

    server.clock.advanceTime({ days: 30, hours: -3 });

    expect(await fetchReplySeconds(business)).toBeNull();
  });

  it('drops conversations older than 30 days from the median', async () => {
    const business = await createAnsweredBusiness([600, 5, 10, 15]);
    server.clock.advanceTime({ days: 30, hours: -5 });

    await runPeriodicJob(server, 'recompute_reply_times');

    expect(await fetchReplySeconds(business)).toBe(600);
  });
});
