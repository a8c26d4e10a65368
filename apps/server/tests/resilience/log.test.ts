import { createApiClient } from '@townlane/dev/testing/apiClient';
import { openTestSocket } from '@townlane/dev/testing/TestSocket';
import { expect, it } from 'vitest';

import { startServerProcess } from '../support/serverProcess';
import { setUpTestServer } from '../support/setUpTestServer';
import { requestSignInCode } from '../support/signIn';

const EMAIL = 'dana@example.com';
const POSITION = { lat: '41.912345', lng: '-87.654321' };

const server = await setUpTestServer();

it('logs no token, code, email address or query string, also for failed requests', async () => {
  const instance = await startServerProcess(server, { LOG_LEVEL: 'trace' });
  const guest = createApiClient(instance.url);

  const code = await requestSignInCode({ ...server, guest }, EMAIL);
  await guest.post('/auth/verify').type('json').send(`{"code": x${code}}`).expect(400);
  const { token } = (await guest.post('/auth/verify', { email: EMAIL, code }).expect(200)).body;
  const user = createApiClient(instance.url, token);
  const socketToken = (await user.post('/auth/socket-token')).body.token;
  await (await openTestSocket(instance.url, socketToken)).closeSocket();
  await user.get('/cities/nearest', POSITION).expect(200);
  await server.dependencies.pool.query('ALTER TABLE sessions RENAME TO missing_sessions');
  await user.get('/cities/nearest', POSITION).expect(500);
  await expect(openTestSocket(instance.url, token)).rejects.toThrow('500');
  await instance.stop();

  // A timestamp or process id could contain the six digits by chance.
  const log = instance.getOutput().replaceAll(/"(time|pid)":\d+/g, '');
  expect(log).toContain('"path":"/cities/nearest","msg":"Request failed"');
  const secrets = [code, token, socketToken, EMAIL, POSITION.lat, POSITION.lng];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
