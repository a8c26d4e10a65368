import type { Business, CreateStoryInput, Publisher, Story } from '@townlane/contract';

import type { TimeKeyset } from '../../db/pagination';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  SqlParameters,
  type Database,
} from '../../db/query';
import { buildActiveStorySql, buildRunningCampaignSql } from '../../db/visibilitySql';
import { buildKeysetSql, buildPublisherSql } from '../promotions';

const STORY_COLUMNS_SQL = `story.id, story.business_id AS "businessId",
  story.media_url AS "mediaUrl", story.caption, story.campaign_id AS "campaignId",
  campaign.title AS "campaignTitle", campaign.ends_at AS "campaignEndsAt",
  story.created_at AS "createdAt", story.expires_at AS "expiresAt",
  story.hidden_reason AS "hiddenReason"`;

// Each statement that uses this join passes the current time as $1.
const CAMPAIGN_JOIN_SQL = `LEFT JOIN campaigns campaign
  ON campaign.id = story.campaign_id
    AND ${buildRunningCampaignSql('campaign', '$1')}`;

const SELECT_STORIES_SQL = `SELECT ${STORY_COLUMNS_SQL} FROM stories story ${CAMPAIGN_JOIN_SQL}`;

export function getStory(db: Database, storyId: string, now: Date): Promise<Story> {
  return queryRow(db, `${SELECT_STORIES_SQL} WHERE story.id = $2`, [now, storyId]);
}

export function listCityStories(
  db: Database,
  cityId: number,
  after: TimeKeyset | null,
  rowCount: number,
  now: Date,
): Promise<Story[]> {
  const parameters = new SqlParameters();
  return queryRows(
    db,
    `${SELECT_STORIES_SQL}
     WHERE ${buildActiveStorySql('story', parameters.addValue(now))}
       AND story.city_id = ${parameters.addValue(cityId)}
     ${buildKeysetSql(parameters, {
       timeColumn: 'story.expires_at',
       idColumn: 'story.id',
       direction: 'DESC',
       after,
       rowCount,
     })}`,
    parameters.values,
  );
}

const FIRST_PAGE_KEYSET: TimeKeyset = ['infinity', '00000000-0000-0000-0000-000000000000'];

const LATEST_PUBLISHERS_STORIES_SQL = `
  SELECT latest.business, ${STORY_COLUMNS_SQL}
  FROM (
    SELECT story.id, story.business_id, story.expires_at,
      ${buildPublisherSql('story.business_id')} AS business
    FROM stories story
    WHERE story.city_id = $2 AND ${buildActiveStorySql('story', '$1')}
      AND (story.expires_at, story.id) < ($4, $5)
      AND NOT EXISTS (
        SELECT FROM stories newer
        WHERE newer.business_id = story.business_id AND newer.is_visible
          AND (newer.expires_at, newer.id) > (story.expires_at, story.id)
      )
    ORDER BY story.expires_at DESC, story.id DESC
    LIMIT $3
  ) latest
  JOIN stories story
    ON story.business_id = latest.business_id AND ${buildActiveStorySql('story', '$1')}
  ${CAMPAIGN_JOIN_SQL}
  ORDER BY latest.expires_at DESC, latest.id DESC, story.expires_at, story.id`;

/** The active stories of the `businessCount` businesses that posted last, business by business. */
export async function listLatestPublishersStories(
  db: Database,
  cityId: number,
  after: TimeKeyset | null,
  businessCount: number,
  now: Date,
): Promise<(Story & { business: Publisher })[]> {
  // Named, because planning this statement costs as much as running it.
  const result = await db.query({
    name: 'list_story_groups',
    text: LATEST_PUBLISHERS_STORIES_SQL,
    values: [now, cityId, businessCount, ...(after ?? FIRST_PAGE_KEYSET)],
  });
  return result.rows;
}

/** A visible business, or a hidden one that `viewerId` owns. */
export async function findPublisher(
  db: Database,
  businessId: string,
  viewerId: string | null,
): Promise<Publisher | null> {
  const row = await queryOptionalRow<{ publisher: Publisher }>(
    db,
    `SELECT ${buildPublisherSql('business.id')} AS publisher
     FROM businesses business
     WHERE id = $1 AND (is_visible OR (owner_id = $2 AND deleted_at IS NULL))`,
    [businessId, viewerId],
  );
  return row?.publisher ?? null;
}

/** Includes those that a moderator hid. */
export function listUnexpiredStories(
  db: Database,
  businessId: string,
  now: Date,
): Promise<Story[]> {
  return queryRows(
    db,
    `${SELECT_STORIES_SQL}
     WHERE story.business_id = $2 AND story.expires_at > $1
     ORDER BY story.expires_at, story.id`,
    [now, businessId],
  );
}

export async function hasCampaign(
  db: Database,
  businessId: string,
  campaignId: string,
): Promise<boolean> {
  const result = await db.query('SELECT FROM campaigns WHERE id = $1 AND business_id = $2', [
    campaignId,
    businessId,
  ]);
  return result.rowCount === 1;
}

export async function insertStory(
  db: Database,
  business: Business,
  story: CreateStoryInput & { createdAt: Date; expiresAt: Date },
): Promise<string> {
  const row = await queryRow<{ id: string }>(
    db,
    `INSERT INTO stories (
       business_id, city_id, business_visible, media_url, caption, campaign_id, created_at,
       expires_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING id`,
    [
      business.id,
      business.cityId,
      business.status === 'active',
      story.mediaUrl,
      story.caption || null,
      story.campaignId,
      story.createdAt,
      story.expiresAt,
    ],
  );
  return row.id;
}

export async function findStoryBusinessId(db: Database, storyId: string): Promise<string | null> {
  const row = await queryOptionalRow<{ businessId: string }>(
    db,
    'SELECT business_id AS "businessId" FROM stories WHERE id = $1',
    [storyId],
  );
  return row?.businessId ?? null;
}

export async function deleteStoryRow(db: Database, storyId: string): Promise<void> {
  await db.query('DELETE FROM stories WHERE id = $1', [storyId]);
}

export async function deleteExpiredStories(db: Database, now: Date): Promise<void> {
  await db.query(
    `WITH deleted AS (DELETE FROM stories WHERE expires_at <= $1 RETURNING id)
     DELETE FROM upload_attachments
     WHERE target_type = 'story' AND target_id IN (SELECT id FROM deleted)`,
    [now],
  );
}
