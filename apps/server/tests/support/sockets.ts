import type { TestUser } from '@townlane/dev/testing/factories/users';
import type { TestServer } from '@townlane/dev/testing/testServer';
import { openTestSocket, type TestSocket } from '@townlane/dev/testing/TestSocket';
import { onTestFinished } from 'vitest';

/** Opens a socket that ends with the test. */
export async function connectUser(server: TestServer, user: TestUser) {
  const socket = await openTestSocket(server.apiUrl, user.session.token);
  onTestFinished(() => socket.webSocket.terminate());
  return socket;
}

/** Resolves when the server has handled every frame that `socket` has sent. */
export function pingServer(socket: TestSocket) {
  socket.sendFrame({ type: 'ping' });
  return socket.takeFrame('pong');
}
