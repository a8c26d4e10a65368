import { SOCKET_CLOSE_CODES } from '@townlane/contract';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { openTestSocket } from '@townlane/dev/testing/TestSocket';
import { describe, expect, it } from 'vitest';

import { createContext } from '../../src/context';
import { revokeUserSessions } from '../../src/modules/auth';
import { setUpTestServer } from '../support/setUpTestServer';
import { connectUser, pingServer } from '../support/sockets';

const server = await setUpTestServer();

async function createSocketToken() {
  const user = await createTestUser(server);
  const response = await user.post('/auth/socket-token');
  return { user, token: response.body.token };
}

describe('a socket token', () => {
  it('opens a socket', async () => {
    const { token } = await createSocketToken();

    const socket = await openTestSocket(server.apiUrl, token);

    expect(await pingServer(socket)).toEqual({ type: 'pong' });
  });

  it('works once, also for concurrent handshakes', async () => {
    const { token } = await createSocketToken();

    const results = await Promise.allSettled(
      [1, 2, 3].map(() => openTestSocket(server.apiUrl, token)),
    );

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('expires after 60 seconds', async () => {
    const { token } = await createSocketToken();

    server.clock.advanceTime({ seconds: 60 });

    await expect(openTestSocket(server.apiUrl, token)).rejects.toThrow('401');
  });

  it('ends with its session', async () => {
    const { user, token } = await createSocketToken();

    await user.post('/auth/signout');

    await expect(openTestSocket(server.apiUrl, token)).rejects.toThrow('401');
  });

  it('is not a Bearer token', async () => {
    const { token } = await createSocketToken();

    const response = await server.guest.get('/me').set('Authorization', `Bearer ${token}`);

    expect(response.status).toBe(401);
  });
});

describe('the handshake', () => {
  it.each(['', 'unknown', 'a&token=b', '%00%ff'])('refuses the token "%s"', async (token) => {
    await expect(openTestSocket(server.apiUrl, token)).rejects.toThrow('401');
  });

  it('refuses another path', async () => {
    const { token } = await createSocketToken();

    await expect(openTestSocket(`${server.apiUrl}/other`, token)).rejects.toThrow('404');
  });

  it('refuses an account that awaits deletion', async () => {
    const user = await createTestUser(server);
    await server.dependencies.pool.query(
      'UPDATE users SET deletion_requested_at = created_at WHERE id = $1',
      [user.id],
    );

    await expect(connectUser(server, user)).rejects.toThrow('403');
  });
});

describe('revocation', () => {
  async function connectTwoSessions() {
    const user = await createTestUser(server);
    const otherSession = await createTestUser(server, { email: user.email });
    return {
      user,
      socket: await connectUser(server, user),
      otherSocket: await connectUser(server, otherSession),
    };
  }

  it('of one session closes only its sockets', async () => {
    const { user, socket, otherSocket } = await connectTwoSessions();

    await user.post('/auth/signout');

    expect(await socket.closed).toBe(SOCKET_CLOSE_CODES.sessionRevoked);
    expect(await pingServer(otherSocket)).toEqual({ type: 'pong' });
  });

  it('of a user closes all their sockets', async () => {
    const { user, socket, otherSocket } = await connectTwoSessions();

    await revokeUserSessions(createContext(server.dependencies), user.id);

    expect(await socket.closed).toBe(SOCKET_CLOSE_CODES.sessionRevoked);
    expect(await otherSocket.closed).toBe(SOCKET_CLOSE_CODES.sessionRevoked);
  });
});
