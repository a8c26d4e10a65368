import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

describe('sessions', () => {
  it('answers a guest with 401 on a signed-in route', async () => {
    const response = await server.guest.get('/me');

    expect(response.status).toBe(401);
  });

  it('ends on sign-out', async () => {
    const user = await createTestUser(server);
    await user.post('/auth/signout').expect(204);

    const response = await user.get('/me');

    expect(response.status).toBe(401);
  });

  it('keeps the other devices signed in after a sign-out', async () => {
    const phone = await createTestUser(server);
    const tablet = await createTestUser(server, { email: phone.email });
    await phone.post('/auth/signout').expect(204);

    const response = await tablet.get('/me');

    expect(response.status).toBe(200);
  });

  it('expires after 90 idle days', async () => {
    const user = await createTestUser(server);
    server.clock.advanceTime({ days: 90 });

    const response = await user.get('/me');

    expect(response.status).toBe(401);
  });

  it('is extended by use', async () => {
    const user = await createTestUser(server);
    server.clock.advanceTime({ days: 89 });
    await user.get('/me').expect(200);
    server.clock.advanceTime({ days: 89 });

    const response = await user.get('/me');

    expect(response.status).toBe(200);
  });
});
