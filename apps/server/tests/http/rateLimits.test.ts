import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const SCALED_WRITE_LIMIT = 6;
const server = await setUpTestServer({ RATE_LIMIT_MULTIPLIER: '0.05' });

async function exhaustWriteLimit(user) {
  for (let index = 0; index < SCALED_WRITE_LIMIT; index++) await user.patch('/me', {}).expect(200);
}

describe('the write rate limit', () => {
  it('answers 429 with Retry-After', async () => {
    const user = await createTestUser(server);
    await exhaustWriteLimit(user);

    const response = await user.patch('/me', {});

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('counts each user separately', async () => {
    await exhaustWriteLimit(await createTestUser(server));
    const otherUser = await createTestUser(server);

    const response = await otherUser.patch('/me', {});

    expect(response.status).toBe(200);
  });
});
