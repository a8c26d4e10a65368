import { startSmtpServer } from '@townlane/dev/mail/smtpServer';
import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';
import { signInUser } from '../support/signIn';

const EMAIL = 'dana@example.com';

const server = await setUpTestServer({ LOG_LEVEL: 'silent' });

beforeAll(() => server.smtpServer.stop());

it('answers a code request with 503 while SMTP is down', async () => {
  const response = await server.guest.post('/auth/request-code', { email: EMAIL });

  expect(response.status).toBe(503);
  expect(response.body.error.code).toBe('mail_unavailable');
});

it('signs in once SMTP is back, after more retries than the hourly limit of codes', async () => {
  for (let attempt = 1; attempt <= 11; attempt++) {
    await server.guest.post('/auth/request-code', { email: EMAIL }).expect(503);
  }
  const smtpServer = await startSmtpServer({ port: server.smtpServer.port });
  onTestFinished(smtpServer.stop);

  const response = await signInUser({ ...server, smtpServer }, EMAIL);

  expect(response.body.user.email).toBe(EMAIL);
});
