import { SOCKET_CLOSE_CODES } from '@townlane/contract';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { expect, it, onTestFinished, vi } from 'vitest';

import { publishFrame } from '../../src/modules/realtime';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser, pingServer } from '../support/sockets';

const MESSAGE_TOO_BIG_CODE = 1009;
const ABNORMAL_CLOSURE_CODE = 1006;

const server = await setUpTestServer({ RATE_LIMIT_MULTIPLIER: '1' });

async function connectNewUser() {
  return connectUser(server, await createTestUser(server));
}

it.each([
  ['invalid JSON', '{', 'malformed_request'],
  ['binary data', Buffer.from([0xff, 0]), 'malformed_request'],
  ['null', 'null', 'invalid_input'],
  ['an unknown type', '{"type":"constructor"}', 'invalid_input'],
  ['missing fields', '{"type":"read"}', 'invalid_input'],
  ['deep nesting', '['.repeat(20_000) + ']'.repeat(20_000), 'invalid_input'],
])('answers %s with an error and stays open', async (_name, data, expectedCode) => {
  const socket = await connectNewUser();

  socket.webSocket.send(data);
  await pingServer(socket);

  expect(socket.frames).toMatchObject([{ type: 'error', code: expectedCode }]);
});

it('closes a socket that sends a frame over 64 KiB', async () => {
  const socket = await connectNewUser();

  socket.webSocket.send('a'.repeat(65_537));

  expect(await socket.closed).toBe(MESSAGE_TOO_BIG_CODE);
});

it('closes a flooding socket and no other user’s', async () => {
  const [socket, otherSocket] = [await connectNewUser(), await connectNewUser()];

  for (let index = 0; index < 5000; index++) socket.sendFrame({ type: 'ping' });

  expect(await socket.closed).toBe(SOCKET_CLOSE_CODES.rateLimited);
  expect(socket.frames.slice(300)).toMatchObject([{ type: 'error', code: 'rate_limited' }]);
  expect(await pingServer(otherSocket)).toEqual({ type: 'pong' });
});

it('refuses a user’s twenty-first socket', async () => {
  const user = await createTestUser(server);
  await Promise.all(Array.from({ length: 20 }, () => connectUser(server, user)));

  await expect(connectUser(server, user)).rejects.toThrow('429');
});

it('drops a slow reader and keeps serving the user’s other socket', async () => {
  const user = await createTestUser(server);
  const [slowSocket, otherSocket] = [
    await connectUser(server, user),
    await connectUser(server, user),
  ];
  const largeFrame = { type: 'error', code: 'test', message: 'a'.repeat(400_000) } as const;
  slowSocket.webSocket.pause();

  // 20 MB exceeds the kernel's socket buffers.
  for (let index = 0; index < 50; index++) {
    await publishFrame(server.dependencies.pool, [user.id], largeFrame);
    await otherSocket.takeFrame('error');
  }
  slowSocket.webSocket.resume();

  expect(await slowSocket.closed).toBe(ABNORMAL_CLOSURE_CODE);
});

it('drops a socket that misses a heartbeat', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'], shouldClearNativeTimers: true });
  onTestFinished(() => void vi.useRealTimers());
  const socket = await connectNewUser();

  // Both intervals elapse before the client can answer the first ping.
  vi.advanceTimersByTime(60_000);

  expect(await socket.closed).toBe(ABNORMAL_CLOSURE_CODE);
});
