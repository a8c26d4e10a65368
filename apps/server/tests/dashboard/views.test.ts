import { randomUUID } from 'node:crypto';

import { createTestPublisher } from '@townlane/dev/testing/factories/promotions';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { runPeriodicJob } from '../support/jobs';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

function postView(client, business, body = {}) {
  return client.post(`/businesses/${business.id}/views`, body).expect(204);
}

async function getViewCount(business) {
  const response = await server.guest.get(`/businesses/${business.id}`);
  return response.body.viewCount;
}

describe('POST /businesses/:id/views', () => {
  it('counts a user once under concurrent requests from several devices', async () => {
    server.clock.setTime('2040-05-01T08:00:00-05:00');
    const { business } = await createTestPublisher(server);
    const user = await createTestUser(server);

    await Promise.all(
      [1, 2, 3, 4].map(() => postView(user, business, { installId: randomUUID() })),
    );

    expect(await getViewCount(business)).toBe(1);
  });

  it('counts each guest’s install', async () => {
    const { business } = await createTestPublisher(server);

    await Promise.all(
      [1, 2, 3].map(() => postView(server.guest, business, { installId: randomUUID() })),
    );

    expect(await getViewCount(business)).toBe(3);
  });

  it('never counts the owner', async () => {
    const { owner, business } = await createTestPublisher(server);

    await postView(owner, business, { installId: randomUUID() });

    expect(await getViewCount(business)).toBe(0);
  });

  it.each([
    ['2040-05-01T23:59:00-05:00', 1],
    ['2040-05-02T00:00:00-05:00', 2],
  ])('starts a new day at the city’s midnight: %s', async (secondViewTime, expectedCount) => {
    const { business } = await createTestPublisher(server);
    const body = { installId: randomUUID() };
    server.clock.setTime('2040-05-01T08:00:00-05:00');
    await postView(server.guest, business, body);

    server.clock.setTime(secondViewTime);
    await postView(server.guest, business, body);

    expect(await getViewCount(business)).toBe(expectedCount);
  });

  it('keeps a viewer’s id for that day alone', async () => {
    const { business } = await createTestPublisher(server);
    const todayInstallId = randomUUID();
    await postView(server.guest, business, { installId: randomUUID() });
    server.clock.advanceTime({ hours: 25 });
    await postView(server.guest, business, { installId: todayInstallId });

    await runPeriodicJob(server, 'delete_expired_viewers');

    const { rows } = await server.dependencies.pool.query(
      'SELECT viewer_id FROM business_viewers WHERE business_id = $1',
      [business.id],
    );
    expect(rows).toEqual([{ viewer_id: todayInstallId }]);
  });
});
