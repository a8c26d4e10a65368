import {
  addDaysToDate,
  getLocalDate,
  MAX_ACTIVE_STORIES,
  parseLocalDateTime,
  type Business,
} from '@townlane/contract';
import type { Context } from '@townlane/server/context';
import { queryOptionalRow } from '@townlane/server/db/query';
import { getBusiness } from '@townlane/server/modules/businesses';
import { createCampaign } from '@townlane/server/modules/campaigns';
import { createEvent } from '@townlane/server/modules/events';
import { createStory, getStoryGroup } from '@townlane/server/modules/stories';
import { addHours } from 'date-fns';

import { CHICAGO_ID } from '../../testing/cityIds';
import { DEMO_ACCOUNTS } from '../accounts';
import { getResidentName } from '../businesses/residents';
import { shiftContext } from '../shiftContext';
import { DEMO_CAMPAIGNS, type DemoCampaign } from './campaigns';
import { DEMO_EVENTS, type DemoEvent } from './events';
import { storePoster } from './posters';
import { DEMO_STORIES, type DemoStory } from './stories';

const POPULAR_INTERESTED_COUNT = 25;

type OwnedBusiness = Business & { ownerId: string };

/** Null once a user has deleted, renamed or hidden the demo business. */
async function findVisibleBusiness(context: Context, name: string): Promise<OwnedBusiness | null> {
  const row = await queryOptionalRow<{ id: string; ownerId: string }>(
    context.db,
    `SELECT id, owner_id AS "ownerId"
     FROM businesses
     WHERE city_id = $1 AND name = $2 AND is_visible AND owner_id IS NOT NULL
     ORDER BY created_at
     LIMIT 1`,
    [CHICAGO_ID, name],
  );
  return row && { ...(await getBusiness(context, null, row.id)), ownerId: row.ownerId };
}

/** True when a record with that title has not ended, or when both it and the new one have. */
async function isPublished(
  context: Context,
  table: 'campaigns' | 'events',
  record: { businessId: string; title: string; endsAt: string },
): Promise<boolean> {
  const result = await context.db.query(
    `SELECT FROM ${table} WHERE business_id = $1 AND title = $2 AND (ends_at > $3 OR $4 <= $3)`,
    [record.businessId, record.title, context.now, record.endsAt],
  );
  return result.rowCount !== 0;
}

function getCityTime(context: Context, { timeZone }: Business, day: number, time: string): string {
  const date = addDaysToDate(getLocalDate(context.now, timeZone), day);
  return parseLocalDateTime(date, time, timeZone).toISOString();
}

async function publishCampaign(context: Context, demo: DemoCampaign): Promise<void> {
  const business = await findVisibleBusiness(context, demo.businessName);
  if (!business) return;

  const [firstDay, lastDay] = demo.days;
  const campaign = {
    ...demo,
    businessId: business.id,
    startsAt: getCityTime(context, business, firstDay, '08:00'),
    endsAt: getCityTime(context, business, lastDay, '21:00'),
  };
  if (await isPublished(context, 'campaigns', campaign)) return;

  const imageUrl = await storePoster(context, business.ownerId, demo, 'landscape');
  await createCampaign(context, business.ownerId, { ...campaign, imageUrl });
}

async function publishStory(context: Context, demo: DemoStory): Promise<void> {
  const business = await findVisibleBusiness(context, demo.businessName);
  if (!business) return;

  // The limit is checked at the backdated time, when more stories may have been active.
  const postingContext = shiftContext(context, { minutes: -demo.ageMinutes });
  const { stories } = await getStoryGroup(postingContext, business.ownerId, business.id);
  const isLive = stories.some(
    (story) => story.caption === demo.caption && new Date(story.expiresAt) > context.now,
  );
  if (isLive || stories.length >= MAX_ACTIVE_STORIES) return;

  await createStory(postingContext, business.ownerId, {
    businessId: business.id,
    mediaUrl: await storePoster(context, business.ownerId, demo, 'portrait'),
    caption: demo.caption,
    campaignId: demo.hasCampaign && business.campaign?.id,
  });
}

/** The interested users are invented residents, and the demo customer for a popular event. */
async function insertInterests(context: Context, eventId: string, count: number): Promise<void> {
  const names = Array.from({ length: count }, (_, index) => getResidentName(index));
  if (count >= POPULAR_INTERESTED_COUNT) names.push(DEMO_ACCOUNTS.customer.displayName);
  await context.db.query(
    `INSERT INTO event_interests (event_id, user_id, created_at)
     SELECT $1, id, $2 FROM users
     WHERE display_name = ANY($3) AND email LIKE '%@example.com' AND is_active`,
    [eventId, context.now, names],
  );
}

async function publishEvent(context: Context, demo: DemoEvent): Promise<void> {
  const business = await findVisibleBusiness(context, demo.businessName);
  if (!business) return;

  const startsAt = getCityTime(context, business, demo.day, demo.startTime);
  const endsAt = addHours(startsAt, demo.durationHours).toISOString();
  const input = { ...demo, businessId: business.id, startsAt, endsAt };
  if (await isPublished(context, 'events', input)) return;

  const imageUrl = await storePoster(context, business.ownerId, demo, 'landscape');
  const owner = { id: business.ownerId, role: 'user' } as const;
  const event = await createEvent(context, owner, { ...input, imageUrl });
  await insertInterests(context, event.id, demo.interestedCount);
}

/** Posts each demo campaign, story and event that is missing or over. It changes no existing row. */
export async function publishDemoPromotions(context: Context): Promise<void> {
  for (const campaign of DEMO_CAMPAIGNS) await publishCampaign(context, campaign);
  for (const story of DEMO_STORIES) await publishStory(context, story);
  for (const event of DEMO_EVENTS) await publishEvent(context, event);
}
