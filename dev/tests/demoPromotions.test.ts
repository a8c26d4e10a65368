import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../apps/server/tests/support/setUpTestServer';
import { seedDemoData } from '../demo/seedDemoData';
import { CHICAGO_ID } from '../testing/cityIds';

const FIRST_RUN_TIME = '2027-01-11T12:00:00-06:00';

const server = await setUpTestServer();
server.clock.setTime(FIRST_RUN_TIME);
await seedDemoData(server.dependencies);

async function countPromotions() {
  const query = { cityId: CHICAGO_ID, limit: 100 };
  const paths = ['/stories', '/campaigns', '/events'];
  const responses = await Promise.all(paths.map((path) => server.guest.get(path, query)));
  return responses.map((response) => response.body.items.length);
}

describe('a later run of the demo seed', () => {
  it.each([0, 364])('after %i days leaves as many live promotions as the first', async (days) => {
    server.clock.setTime(FIRST_RUN_TIME);
    const expectedCounts = await countPromotions();
    server.clock.advanceTime({ days });

    await seedDemoData(server.dependencies);

    expect(expectedCounts).not.toContain(0);
    expect(await countPromotions()).toEqual(expectedCounts);
  });
});
