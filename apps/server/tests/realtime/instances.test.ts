import { randomUUID } from 'node:crypto';

import { SOCKET_CLOSE_CODES } from '@townlane/contract';
import { createTestChat, sendTestMessage } from '@townlane/dev/testing/factories/chat';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { startTestServer } from '@townlane/dev/testing/testServer';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { REALTIME_CHANNEL } from '../../src/modules/realtime/events';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser, pingServer } from '../support/sockets';

// Handshakes that are refused while the LISTEN connection is down would be logged as errors.
const server = await setUpTestServer({ LOG_LEVEL: 'fatal' });
const { pool, config } = server.dependencies;

async function startSecondInstance() {
  const instance = await startTestServer(config.databaseUrl);
  onTestFinished(() => instance.stop());
  return instance;
}

describe('two instances', () => {
  it('deliver long messages that both members send at once, each side in order', async () => {
    const { customer, owner, conversationId } = await createTestChat(server);
    const sockets = [
      await connectUser(server, customer),
      await connectUser(await startSecondInstance(), owner),
    ];
    const texts = Array.from({ length: 30 }, (_, index) => `${index}${'上'.repeat(3900)}`);

    for (const text of texts) {
      for (const socket of sockets)
        socket.sendFrame({ type: 'message.send', conversationId, clientId: randomUUID(), text });
    }

    const messages = [];
    while (messages.length < 2 * texts.length)
      messages.push((await sockets[0].takeFrame('message.new')).message);
    for (const sender of [customer, owner]) {
      expect(
        messages.filter(({ senderId }) => senderId === sender.id).map(({ text }) => text),
      ).toEqual(texts);
    }
  });

  it('close a socket on one after a sign-out on the other', async () => {
    const user = await createTestUser(server);
    const socket = await connectUser(await startSecondInstance(), user);
    await pingServer(socket);

    await user.post('/auth/signout');

    expect(await socket.closed).toBe(SOCKET_CLOSE_CODES.sessionRevoked);
  });
});

describe('a stopping instance', () => {
  it('tells its clients to reconnect', async () => {
    const instance = await startTestServer(config.databaseUrl);
    const socket = await connectUser(instance, await createTestUser(server));

    await instance.stop();

    expect(await socket.closed).toBe(SOCKET_CLOSE_CODES.serviceRestart);
  });

  it('publishes the messages that it has acknowledged', async () => {
    const { customer, owner, conversationId } = await createTestChat(server);
    const instance = await startTestServer(config.databaseUrl);
    const [sender, recipient] = [
      await connectUser(instance, customer),
      await connectUser(server, owner),
    ];

    await sender.sendMessage(conversationId, { text: 'Hello' });
    await instance.stop();

    expect((await recipient.takeFrame('message.new')).message.text).toBe('Hello');
  });
});

it('makes clients reconnect after the LISTEN connection is lost, and then delivers again', async () => {
  const { customer, owner, conversationId } = await createTestChat(server);
  const socket = await connectUser(server, owner);

  await pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [REALTIME_CHANNEL],
  );
  const closeCode = await socket.closed;
  const newSocket = await vi.waitFor(() => connectUser(server, owner), { timeout: 10_000 });
  await sendTestMessage(server, customer, conversationId, 'Hello');

  expect(closeCode).toBe(SOCKET_CLOSE_CODES.serviceRestart);
  expect((await newSocket.takeFrame('message.new')).message.text).toBe('Hello');
});
