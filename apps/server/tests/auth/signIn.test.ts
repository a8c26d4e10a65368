import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';
import { requestSignInCode, signInUser, verifySignInCode } from '../support/signIn';

const server = await setUpTestServer();

function generateEmail() {
  return `${randomUUID()}@example.com`;
}

function sendWrongGuesses(email, correctCode, guessCount) {
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: guessCount }, () => verifySignInCode(server, email, wrongCode)),
  );
}

describe('sign-in by email code', () => {
  it('creates an account with a neutral name', async () => {
    const response = await signInUser(server, 'dana.kim@example.com');

    expect(response.body.user).toMatchObject({
      displayName: 'Townlane member',
      hasDisplayName: false,
    });
  });

  it('treats case and surrounding spaces as the same email', async () => {
    const first = await signInUser(server, 'sam@example.com');
    const second = await signInUser(server, '  Sam@Example.COM ');

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('rejects a malformed email with a field message', async () => {
    const response = await server.guest.post('/auth/request-code', { email: 'sam@' });

    expect(response.body.error.fields.email).toMatch(/email address/);
  });

  it('answers a wrong code with 400', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);

    const [response] = await sendWrongGuesses(email, code, 1);

    expect(response.status).toBe(400);
    expect(response.body.error.code).toBe('invalid_code');
  });

  it('rejects a code after 10 minutes', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);
    server.clock.advanceTime({ minutes: 10 });

    const response = await verifySignInCode(server, email, code);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('replaces the code on a resend', async () => {
    const email = generateEmail();
    const firstCode = await requestSignInCode(server, email);
    await requestSignInCode(server, email);

    const response = await verifySignInCode(server, email, firstCode);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('creates one session for two parallel verifications of one code', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);

    const responses = await Promise.all([
      verifySignInCode(server, email, code),
      verifySignInCode(server, email, code),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('evaluates 5 of 20 parallel wrong guesses', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);

    await sendWrongGuesses(email, code, 20);

    const { rows } = await server.dependencies.pool.query(
      'SELECT attempt_count FROM sign_in_codes WHERE email = $1',
      [email],
    );
    expect(rows).toEqual([{ attempt_count: 5 }]);
  });

  it('rejects the correct code after 5 wrong guesses', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);
    await sendWrongGuesses(email, code, 5);

    const response = await verifySignInCode(server, email, code);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('keeps the hourly cap on failures across resends', async () => {
    const email = generateEmail();
    await sendWrongGuesses(email, await requestSignInCode(server, email), 5);
    await sendWrongGuesses(email, await requestSignInCode(server, email), 5);

    const response = await signInUser(server, email);

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('refuses a suspended account', async () => {
    const email = generateEmail();
    await signInUser(server, email);
    await server.dependencies.pool.query('UPDATE users SET suspended_at = now() WHERE email = $1', [
      email,
    ]);

    const response = await signInUser(server, email);

    expect(response.body.error.code).toBe('account_suspended');
  });
});
