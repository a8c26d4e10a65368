import { createTestBusiness } from '@townlane/dev/testing/factories/businesses';
import {
  createTestCampaign,
  createTestPeriod,
  createTestPublisher,
  createTestStories,
  createTestStory,
} from '@townlane/dev/testing/factories/promotions';
import { uploadTestImage } from '@townlane/dev/testing/factories/uploads';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { createContext } from '../../src/context';
import { listStoryGroups } from '../../src/modules/stories';
import { runPeriodicJob } from '../support/jobs';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { pool } = server.dependencies;

async function listStories(cityId: number) {
  const response = await server.guest.get('/stories', { cityId }).expect(200);
  return response.body.items;
}

describe('a story’s lifetime', () => {
  it.each([
    [{ hours: 23, minutes: 59, seconds: 59 }, 1],
    [{ hours: 24 }, 0],
    [{ hours: 25 }, 0],
  ])('after %o the city lists %i', async (age, expectedCount) => {
    const { owner, business, city } = await createTestPublisher(server);
    server.clock.setTime(new Date());
    await createTestStory(owner, business);

    server.clock.advanceTime(age);

    expect(await listStories(city.id)).toHaveLength(expectedCount);
  });

  it('ends with the deletion of expired rows only', async () => {
    const { owner, business } = await createTestPublisher(server);
    await createTestStory(owner, business);
    server.clock.advanceTime({ hours: 25 });
    const activeStory = await createTestStory(owner, business);

    await runPeriodicJob(server, 'delete_expired_stories');

    const { rows } = await pool.query('SELECT id FROM stories WHERE business_id = $1', [
      business.id,
    ]);
    expect(rows).toEqual([{ id: activeStory.id }]);
  });
});

describe('the story limit', () => {
  it('refuses an eleventh story and names the limit', async () => {
    const { owner, business } = await createTestPublisher(server);
    await createTestStories(owner, business, 10);

    await expect(createTestStory(owner, business)).rejects.toThrow(/409.*story_limit.*10 live/);
  });

  it('holds under concurrent requests', async () => {
    const { owner, business } = await createTestPublisher(server);
    const body = { businessId: business.id, mediaUrl: await uploadTestImage(owner) };

    const responses = await Promise.all(
      Array.from({ length: 16 }, () => owner.post('/stories', body)),
    );

    const statuses = responses.map((response) => response.status).sort();
    expect(statuses).toEqual([...Array(10).fill(201), ...Array(6).fill(409)]);
  });

  it('does not count expired stories', async () => {
    const { owner, business } = await createTestPublisher(server);
    await createTestStories(owner, business, 10);

    server.clock.advanceTime({ hours: 24 });

    await expect(createTestStory(owner, business)).resolves.toHaveProperty('id');
  });

  it('does not count a deleted story', async () => {
    const { owner, business } = await createTestPublisher(server);
    const [story] = await createTestStories(owner, business, 10);

    await owner.delete(`/stories/${story.id}`).expect(204);

    await expect(createTestStory(owner, business)).resolves.toHaveProperty('id');
  });
});

describe('story groups', () => {
  it('puts the business that posted last first, with its stories oldest first', async () => {
    const { owner, business, city } = await createTestPublisher(server);
    const otherBusiness = await createTestBusiness(owner, { cityId: city.id });
    const first = await createTestStory(owner, business);
    const second = await createTestStory(owner, otherBusiness);
    const third = await createTestStory(owner, business);

    const groups = await listStoryGroups(createContext(server.dependencies), city.id, 10);

    expect(groups.map((group) => group.stories)).toEqual([[first, third], [second]]);
  });

  it('pages by business', async () => {
    const { owner, business, city } = await createTestPublisher(server);
    const earlierStories = await createTestStories(owner, business, 2);
    await createTestStories(owner, await createTestBusiness(owner, { cityId: city.id }), 2);
    const query = { cityId: city.id, limit: 1 };
    const { body: firstPage } = await server.guest.get('/story-groups', query);

    const response = await server.guest.get('/story-groups', {
      ...query,
      cursor: firstPage.nextCursor,
    });

    expect(response.body).toMatchObject({ items: [{ stories: earlierStories }], nextCursor: null });
  });

  it('shows a hidden story to its owner alone', async () => {
    const { owner, business } = await createTestPublisher(server);
    const story = await createTestStory(owner, business);
    const path = `/businesses/${business.id}/story-group`;

    await pool.query(`UPDATE stories SET hidden_reason = 'Spam' WHERE id = $1`, [story.id]);

    expect((await owner.get(path)).body.stories).toMatchObject([{ hiddenReason: 'Spam' }]);
    expect((await server.guest.get(path)).body.stories).toEqual([]);
  });

  it('drops the stories of a hidden business', async () => {
    const { owner, business, city } = await createTestPublisher(server);
    await createTestStory(owner, business);

    await pool.query(`UPDATE businesses SET hidden_reason = 'Spam' WHERE id = $1`, [business.id]);

    expect(await listStories(city.id)).toEqual([]);
    await server.guest.get(`/businesses/${business.id}/story-group`).expect(404);
  });
});

describe('a story’s campaign', () => {
  it.each([
    ['running', -1, 'Winter special'],
    ['scheduled', 1, null],
  ])('is named only while it runs: %s', async (_status, startHours, expectedTitle) => {
    const { owner, business } = await createTestPublisher(server);
    const campaign = await createTestCampaign(owner, business, {
      title: 'Winter special',
      ...createTestPeriod(startHours, 5),
    });

    const story = await createTestStory(owner, business, { campaignId: campaign.id });

    expect(story.campaignTitle).toBe(expectedTitle);
  });

  it('must belong to the same business', async () => {
    const { owner, business } = await createTestPublisher(server);
    const campaign = await createTestCampaign(owner, await createTestBusiness(owner));

    const creation = createTestStory(owner, business, { campaignId: campaign.id });

    await expect(creation).rejects.toThrow('"campaignId"');
  });

  it('can be deleted without the story', async () => {
    const { owner, business, city } = await createTestPublisher(server);
    const campaign = await createTestCampaign(owner, business);
    await createTestStory(owner, business, { campaignId: campaign.id });

    await owner.delete(`/campaigns/${campaign.id}`).expect(204);

    expect(await listStories(city.id)).toMatchObject([{ campaignId: null }]);
  });
});

describe('another user', () => {
  it('cannot post a story', async () => {
    const { business } = await createTestPublisher(server);

    await expect(createTestStory(await createTestUser(server), business)).rejects.toThrow(
      'forbidden',
    );
  });

  it('cannot delete a story', async () => {
    const { owner, business } = await createTestPublisher(server);
    const story = await createTestStory(owner, business);
    const otherUser = await createTestUser(server);

    await otherUser.delete(`/stories/${story.id}`).expect(403);
  });
});
