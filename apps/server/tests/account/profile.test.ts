import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

describe('PATCH /me', () => {
  it('trims the display name', async () => {
    const user = await createTestUser(server);

    const response = await user.patch('/me', { displayName: '  Dana Kim ' });

    expect(response.body.displayName).toBe('Dana Kim');
  });

  it('keeps the fields that the request omits', async () => {
    const user = await createTestUser(server);
    const avatarUrl = await uploadTestImage(user);
    await user.patch('/me', { avatarUrl }).expect(200);

    const response = await user.patch('/me', { displayName: 'Dana Kim' });

    expect(response.body.avatarUrl).toBe(avatarUrl);
  });

  it('ignores a role in the request', async () => {
    const user = await createTestUser(server);

    const response = await user.patch('/me', { role: 'moderator' });

    expect(response.body.role).toBe('user');
  });

  it('rejects an image that another user uploaded', async () => {
    const user = await createTestUser(server);
    const avatarUrl = await uploadTestImage(await createTestUser(server));

    const response = await user.patch('/me', { avatarUrl });

    expect(response.body.error.fields).toHaveProperty('avatarUrl');
  });

  it('rejects an unknown city', async () => {
    const user = await createTestUser(server);

    const response = await user.patch('/me', { currentCityId: 1 });

    expect(response.body.error.fields).toHaveProperty('currentCityId');
  });
});

describe('PATCH /me before a name is chosen', () => {
  async function createUnnamedUser() {
    const user = await createTestUser(server);
    await server.dependencies.pool.query('UPDATE users SET display_name = NULL WHERE id = $1', [
      user.id,
    ]);
    return user;
  }

  it('saves the city and still asks for a name', async () => {
    const user = await createUnnamedUser();

    const response = await user.patch('/me', { currentCityId: CHICAGO_ID });

    expect(response.body).toMatchObject({ currentCityId: CHICAGO_ID, hasDisplayName: false });
  });

  it('changes nothing when the client sends back the account that it read', async () => {
    const user = await createUnnamedUser();
    const { body: account } = await user.get('/me');

    const response = await user.patch('/me', account);

    expect(response.body).toEqual(account);
  });
});
