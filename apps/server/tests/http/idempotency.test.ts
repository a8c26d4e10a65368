import { TEST_PNG } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

function postWithKey(user, bytes = TEST_PNG) {
  return user.post('/uploads').set('Idempotency-Key', 'key-1').attach('file', bytes, 'photo.png');
}

describe('Idempotency-Key', () => {
  it('returns one record to parallel requests with the same key', async () => {
    const user = await createTestUser(server);

    const [first, second] = await Promise.all([postWithKey(user), postWithKey(user)]);

    expect([first.status, second.status]).toEqual([201, 201]);
    expect(second.body).toEqual(first.body);
  });

  it('scopes a key to its user', async () => {
    const first = await postWithKey(await createTestUser(server));
    const second = await postWithKey(await createTestUser(server));

    expect(second.body.url).not.toBe(first.body.url);
  });

  it('rejects a used key with a different body', async () => {
    const user = await createTestUser(server);
    await postWithKey(user).expect(201);

    const response = await postWithKey(user, Buffer.concat([TEST_PNG, Buffer.alloc(1)]));

    expect(response.body.error.code).toBe('idempotency_key_reused');
  });
});
