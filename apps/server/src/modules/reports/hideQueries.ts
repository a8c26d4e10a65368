import type { ContentSnapshot, ReportTargetType } from '@townlane/contract';

import { queryRow, queryRows, type Database } from '../../db/query';
import type { ReportableContent } from './queries';

/** An account is suspended instead. */
export type HideableType = Exclude<ReportTargetType, 'user'>;

/** An entry of the moderation log that hides a record. */
export interface Hide {
  id: string;
  reason: string;
  snapshot: ContentSnapshot;
  /** The images of `snapshot` that are still stored. */
  imageUrls: string[];
}

const TABLE_NAMES: Record<HideableType, string> = {
  review: 'reviews',
  review_reply: 'reviews',
  listing: 'listings',
  story: 'stories',
  business: 'businesses',
  campaign: 'campaigns',
  event: 'events',
  quote_request: 'quote_requests',
  offer_note: 'offers',
  message: 'messages',
};

/** A reply and a note are stored in the row of their review or offer. */
const REASON_COLUMNS: Partial<Record<HideableType, string>> = {
  review_reply: 'reply_hidden_reason',
  offer_note: 'note_hidden_reason',
};

export async function updateHiddenReason(
  db: Database,
  type: HideableType,
  id: string,
  reason: string | null,
): Promise<void> {
  const reasonColumn = REASON_COLUMNS[type] ?? 'hidden_reason';
  const idColumn = type === 'review_reply' ? 'reply_id' : 'id';
  const sql = `UPDATE ${TABLE_NAMES[type]} SET ${reasonColumn} = $2 WHERE ${idColumn} = $1`;
  await db.query(sql, [id, reason]);
}

/**
 * The hides in effect on the author's records of `type` that are older than `content`. There are
 * none once a moderator has restored `content`.
 */
export function listEarlierHides(
  db: Database,
  type: HideableType,
  content: ReportableContent,
): Promise<Hide[]> {
  return queryRows(
    db,
    `SELECT id, reason, snapshot,
       ARRAY(SELECT url FROM upload_attachments WHERE target_type = 'report' AND target_id = hide.id)
         AS "imageUrls"
     FROM moderation_actions hide
     WHERE author_id = $1 AND target_type = $2 AND is_in_effect
       AND created_at <= (SELECT created_at FROM ${TABLE_NAMES[type]} WHERE id = $3)
       AND NOT EXISTS (
         SELECT FROM moderation_actions WHERE author_id = $1 AND target_id = $3 AND type = 'restore'
       )
     ORDER BY created_at`,
    [content.authorId, type, content.targetId],
  );
}

/** Logs the decision of `hideId` for `content` too, and returns the new entry's id. */
export async function copyHide(
  db: Database,
  hideId: string,
  content: ReportableContent,
  now: Date,
): Promise<string> {
  const row = await queryRow<{ id: string }>(
    db,
    `INSERT INTO moderation_actions (
       type, moderator_id, target_type, author_id, reason, is_in_effect,
       target_id, business_id, snapshot, created_at
     )
     SELECT type, moderator_id, target_type, author_id, reason, true, $2, $3, $4, $5
     FROM moderation_actions
     WHERE id = $1
     RETURNING id`,
    [hideId, content.targetId, content.businessId, content.snapshot, now],
  );
  return row.id;
}
