import type { ModerationAction } from '@townlane/contract';

import type { TimeKeyset } from '../../db/pagination';
import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query';
import { buildPublicUserSql } from '../account';
import type { ReportableContent } from '../reports';

export interface ActionValues {
  type: ModerationAction['type'];
  moderatorId: string;
  content?: ReportableContent | null;
  reason?: string;
  term?: string;
}

const SELECT_ACTIONS_SQL = `
  SELECT id, type, target_type AS "targetType", target_id AS "targetId", snapshot, reason, term,
    (SELECT ${buildPublicUserSql('users')} FROM users WHERE id = action.moderator_id) AS moderator,
    (SELECT ${buildPublicUserSql('users')} FROM users WHERE id = action.author_id) AS author,
    is_in_effect AND 0 < (
      SELECT count(*) FROM reportable_content
      WHERE target_type = action.target_type AND target_id = action.target_id
    ) AS "isRestorable",
    created_at AS "createdAt"
  FROM moderation_actions action`;

export async function insertAction(
  db: Database,
  { type, moderatorId, content, reason, term }: ActionValues,
  now: Date,
): Promise<string> {
  const row = await queryRow<{ id: string }>(
    db,
    `INSERT INTO moderation_actions (
       type, moderator_id, target_type, target_id, author_id, business_id, snapshot, reason, term,
       created_at, is_in_effect
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $1 IN ('hide', 'suspend'))
     RETURNING id`,
    [
      type,
      moderatorId,
      content?.targetType,
      content?.targetId,
      content?.authorId,
      content?.businessId,
      content?.snapshot,
      reason,
      term,
      now,
    ],
  );
  return row.id;
}

export function findAction(db: Database, actionId: string): Promise<ModerationAction | null> {
  return queryOptionalRow(db, `${SELECT_ACTIONS_SQL} WHERE id = $1`, [actionId]);
}

export function listActions(
  db: Database,
  after: TimeKeyset | null,
  limit: number,
): Promise<ModerationAction[]> {
  return queryRows(
    db,
    `${SELECT_ACTIONS_SQL}
     ${after ? 'WHERE (created_at, id) < ($2, $3)' : ''}
     ORDER BY created_at DESC, id DESC
     LIMIT $1`,
    [limit, ...(after ?? [])],
  );
}

/** Returns whether a hide or a suspension of the target was in effect. */
export async function markActionsUndone(db: Database, targetId: string): Promise<boolean> {
  const result = await db.query(
    'UPDATE moderation_actions SET is_in_effect = false WHERE target_id = $1 AND is_in_effect',
    [targetId],
  );
  return result.rowCount !== 0;
}
