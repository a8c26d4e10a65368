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
