import {
  createTestChat,
  createTestConversation,
  sendTestMessage,
} from '@townlane/dev/testing/factories/chat';
import type { TestUser } from '@townlane/dev/testing/factories/users';
import { createQuoteScenario } from '@townlane/dev/testing/quoteScenarios';
import type { Duration } from 'date-fns';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startWorker } from '../../src/jobs/worker';
import { runPeriodicJob, runQueuedJobs } from '../support/jobs';
import { registerDevice, setUpNotificationServer } from '../support/notifications';
import { connectUser, pingServer } from '../support/sockets';

const { server, gateway, collectMails, collectNotifications, collectPushes } =
  await setUpNotificationServer();

async function createUnreadChat(text = 'Are you free today?') {
  const chat = await createTestChat(server);
  await registerDevice(chat.owner);
  await registerDevice(chat.customer);
  await sendTestMessage(server, chat.customer, chat.conversationId, text);
  return chat;
}

async function pollAfter(duration: Duration) {
  server.clock.advanceTime(duration);
  await runPeriodicJob(server, 'push_unread_messages');
  await runPeriodicJob(server, 'email_unread_messages');
  await runQueuedJobs(server);
}

async function readFirstMessage(user: TestUser, conversationId: string) {
  const socket = await connectUser(server, user);
  socket.sendFrame({ type: 'read', conversationId, sequenceNumber: 1 });
  await pingServer(socket);
}

describe('message pushes', () => {
  it('reach the recipient once, and not the sender', async () => {
    const { owner, customer } = await createUnreadChat();

    await pollAfter({ seconds: 3 });
    await pollAfter({ seconds: 3 });

    expect(await collectPushes(owner.id)).toMatchObject([
      { title: 'Message from Dana Kim', message: 'Are you free today?' },
    ]);
    expect(await collectPushes(customer.id)).toEqual([]);
  });

  it('add nothing to the notification list', async () => {
    const { owner } = await createUnreadChat();

    await pollAfter({ seconds: 3 });

    expect(await collectNotifications(owner, 'message')).toEqual([]);
  });

  it('follow each later message', async () => {
    const { owner, customer, conversationId } = await createUnreadChat();
    await pollAfter({ seconds: 3 });

    await sendTestMessage(server, customer, conversationId, 'Or tomorrow?');
    await pollAfter({ seconds: 3 });

    expect((await collectPushes(owner.id))[1]).toMatchObject({
      message: 'Or tomorrow?',
      collapse_id: conversationId,
    });
  });

  it('skip a message that has been read', async () => {
    const { owner, conversationId } = await createUnreadChat();

    await readFirstMessage(owner, conversationId);
    await pollAfter({ seconds: 3 });

    expect(await collectPushes(owner.id)).toEqual([]);
  });

  it('do not cross a block', async () => {
    const { owner, customer } = await createUnreadChat();

    await owner.put(`/blocks/${customer.id}`);
    await pollAfter({ seconds: 3 });

    expect(await collectPushes(owner.id)).toEqual([]);
  });

  it('give a business only the first name of a request’s customer', async () => {
    const { owner, customer, request } = await createQuoteScenario(server);
    const subject = { requestId: request.id, businessId: owner.businessId };
    const conversation = await createTestConversation(owner, subject);
    await registerDevice(owner);

    await sendTestMessage(server, customer, conversation.id, 'Hello');
    await pollAfter({ seconds: 3 });

    expect((await collectPushes(owner.id)).map((push) => push.title)).toContain(
      'Message from Dana',
    );
  });

  it('keep a long message within the payload limit', async () => {
    const { owner } = await createUnreadChat('🔧'.repeat(1500));

    await pollAfter({ seconds: 3 });

    const [push] = await collectPushes(owner.id);
    expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096);
  });

  it('are sent by a worker that starts after the message', async () => {
    const { owner } = await createUnreadChat();
    server.clock.advanceTime({ seconds: 3 });

    const worker = await startWorker(server.dependencies);
    onTestFinished(() => worker.stop());

    await expect
      .poll(() => gateway.notifications.flatMap((push) => push.tokens))
      .toContain(owner.id);
  });
});

describe('message emails', () => {
  it.each([
    [14, 0],
    [15, 1],
  ])('after %i unread minutes number %i', async (minutes, expectedCount) => {
    const { owner } = await createUnreadChat();

    await pollAfter({ minutes });

    expect(await collectMails(owner)).toHaveLength(expectedCount);
  });

  it('are not repeated while the conversation stays unread', async () => {
    const { owner, customer, conversationId } = await createUnreadChat();
    await pollAfter({ minutes: 15 });

    await sendTestMessage(server, customer, conversationId, 'Hello?');
    await pollAfter({ minutes: 15 });

    expect(await collectMails(owner)).toHaveLength(1);
  });

  it('count the 15 minutes from the first unread message', async () => {
    const { owner, customer, conversationId } = await createUnreadChat();
    await readFirstMessage(owner, conversationId);
    await pollAfter({ minutes: 10 });

    await sendTestMessage(server, customer, conversationId, 'Hello?');
    await pollAfter({ minutes: 10 });

    expect(await collectMails(owner)).toEqual([]);
  });
});
