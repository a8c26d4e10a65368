import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

describe('error responses', () => {
  it('answers an unknown path with a JSON 404', async () => {
    const response = await server.guest.get('/unknown');

    expect(response.body.error.code).toBe('not_found');
  });

  it.each([
    ['invalid JSON', '{"email":', 400],
    ['deeply nested JSON', `${'['.repeat(20_000)}${']'.repeat(20_000)}`, 400],
    ['a body over 100 kB', JSON.stringify({ email: 'a'.repeat(110_000) }), 413],
  ])('refuses %s', async (_description, body, expectedStatus) => {
    const response = await server.guest.post('/auth/request-code').type('json').send(body);

    expect(response.status).toBe(expectedStatus);
  });
});
