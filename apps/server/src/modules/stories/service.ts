import {
  MAX_ACTIVE_STORIES,
  STORY_LIFETIME_HOURS,
  type CityPromotionsQuery,
  type CreateStoryInput,
  type Page,
  type Story,
  type StoryGroup,
} from '@townlane/contract';
import { addHours } from 'date-fns';

import { ApiError, createFieldError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema, type TimeKeyset } from '../../db/pagination';
import { consumeDailyCap } from '../../rateLimits';
import { getOwnedBusiness, lockBusinesses } from '../businesses';
import { screenContent } from '../reports';
import { deleteAttachments, replaceAttachments } from '../uploads';
import {
  deleteStoryRow,
  findPublisher,
  findStoryBusinessId,
  getStory,
  hasCampaign,
  insertStory,
  listCityStories,
  listLatestPublishersStories,
  listUnexpiredStories,
} from './queries';

export async function getStoryPage(
  context: Context,
  { cityId, cursor, limit }: CityPromotionsQuery,
): Promise<Page<Story>> {
  const after = parseCursor(cursor, timeKeysetSchema);
  const rows = await listCityStories(context.db, cityId, after, limit + 1, context.now);
  return createPage(rows, limit, (row) => [row.expiresAt, row.id]);
}

/** The groups of the `limit` businesses in the city that posted last, latest first. */
export async function listStoryGroups(
  context: Context,
  cityId: number,
  limit: number,
  after: TimeKeyset | null = null,
): Promise<StoryGroup[]> {
  const rows = await listLatestPublishersStories(context.db, cityId, after, limit, context.now);
  const groups: StoryGroup[] = [];
  for (const { business, ...story } of rows) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.business.id === business.id) lastGroup.stories.push(story);
    else groups.push({ business, stories: [story] });
  }
  return groups;
}

export async function getStoryGroupPage(
  context: Context,
  { cityId, cursor, limit }: CityPromotionsQuery,
): Promise<Page<StoryGroup>> {
  const after = parseCursor(cursor, timeKeysetSchema);
  const groups = await listStoryGroups(context, cityId, limit + 1, after);
  return createPage(groups, limit, ({ stories }) => {
    const latestStory = stories.at(-1);
    return [latestStory?.expiresAt, latestStory?.id];
  });
}

export async function getStoryGroup(
  context: Context,
  viewerId: string | null,
  businessId: string,
): Promise<StoryGroup> {
  const business = await findPublisher(context.db, businessId, viewerId);
  if (!business) throw new ApiError('not_found');

  const stories = await listUnexpiredStories(context.db, businessId, context.now);
  const isOwner = viewerId !== null && viewerId === business.ownerId;
  return { business, stories: stories.filter((story) => isOwner || story.hiddenReason === null) };
}

export async function createStory(
  context: Context,
  userId: string,
  input: CreateStoryInput,
): Promise<Story> {
  const { db, now } = context;
  const business = await getOwnedBusiness(context, userId, input.businessId);
  if (input.campaignId && !(await hasCampaign(db, business.id, input.campaignId))) {
    throw createFieldError('campaignId', 'Choose one of this business’s campaigns.');
  }

  // The row lock serializes concurrent posts, so that each counts those before it.
  await lockBusinesses(db, [business.id]);
  // Hidden stories count, because a moderator can restore them.
  const activeStories = await listUnexpiredStories(db, business.id, now);
  if (activeStories.length >= MAX_ACTIVE_STORIES) throw new ApiError('story_limit');
  await consumeDailyCap(context, userId, 'stories');

  const expiresAt = addHours(now, STORY_LIFETIME_HOURS);
  const id = await insertStory(db, business, { ...input, createdAt: now, expiresAt });
  await replaceAttachments(db, userId, { type: 'story', id }, { mediaUrl: input.mediaUrl });
  await screenContent(context, 'story', id);
  return getStory(db, id, now);
}

export async function deleteStory(context: Context, userId: string, id: string): Promise<void> {
  const businessId = await findStoryBusinessId(context.db, id);
  if (!businessId) throw new ApiError('not_found');
  await getOwnedBusiness(context, userId, businessId);

  await deleteStoryRow(context.db, id);
  await deleteAttachments(context.db, { type: 'story', id });
}
