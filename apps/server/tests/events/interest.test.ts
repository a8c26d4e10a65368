import { createTestEvent, createTestPublisher } from '@townlane/dev/testing/factories/promotions';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

async function setUpEvent() {
  const { owner, business } = await createTestPublisher(server);
  const event = await createTestEvent(owner, business);
  return { owner, user: await createTestUser(server), eventPath: `/events/${event.id}` };
}

describe('interest in an event', () => {
  it('counts each user once under concurrent requests', async () => {
    const { eventPath } = await setUpEvent();
    const users = await Promise.all(Array.from({ length: 8 }, () => createTestUser(server)));

    await Promise.all(
      [...users, ...users].map((user) => user.put(`${eventPath}/interest`).expect(200)),
    );

    const response = await server.guest.get(eventPath);
    expect(response.body).toMatchObject({ interestedCount: 8, isInterested: false });
  });

  it('can be withdrawn twice without a negative count', async () => {
    const { user, eventPath } = await setUpEvent();
    await user.put(`${eventPath}/interest`).expect(200);

    await user.delete(`${eventPath}/interest`).expect(200);
    const response = await user.delete(`${eventPath}/interest`);

    expect(response.body).toMatchObject({ interestedCount: 0, isInterested: false });
  });

  it('does not count a suspended user', async () => {
    const { user, eventPath } = await setUpEvent();
    await user.put(`${eventPath}/interest`).expect(200);

    await server.dependencies.pool.query('UPDATE users SET suspended_at = now() WHERE id = $1', [
      user.id,
    ]);

    expect((await server.guest.get(eventPath)).body.interestedCount).toBe(0);
  });

  it('is refused for a cancelled event', async () => {
    const { owner, user, eventPath } = await setUpEvent();
    await owner.post(`${eventPath}/cancel`).expect(200);

    const response = await user.put(`${eventPath}/interest`);

    expect(response.body.error.code).toBe('event_cancelled');
  });

  it('is refused for an ended event', async () => {
    const { user, eventPath } = await setUpEvent();
    server.clock.advanceTime({ days: 3 });

    const response = await user.put(`${eventPath}/interest`);

    expect(response.body.error.code).toBe('event_ended');
  });

  it('keeps a cancelled event in the user’s list, marked as cancelled', async () => {
    const { owner, user, eventPath } = await setUpEvent();
    await user.put(`${eventPath}/interest`).expect(200);

    await owner.post(`${eventPath}/cancel`).expect(200);

    const response = await user.get('/me/events');
    expect(response.body.items).toMatchObject([{ cancelledAt: expect.any(String) }]);
  });
});
