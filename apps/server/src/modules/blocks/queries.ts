import type { BlockedUser, PublicUser } from '@townlane/contract';

import type { TimeKeyset } from '../../db/pagination';
import { queryOptionalRow, queryRows, SqlParameters, type Database } from '../../db/query';
import { buildFirstNameUserSql, buildPublicUserSql } from '../account';

/** True when either user has blocked the other. */
export async function isBlockedPair(
  db: Database,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    'SELECT FROM blocked_pairs WHERE user_id = $1 AND other_user_id = $2',
    [userId, otherUserId],
  );
  return row !== null;
}

/** Returns false when `blockedId` is not a user. Repeating a block keeps its first time. */
export async function upsertBlock(
  db: Database,
  block: { blockerId: string; blockedId: string; createdAt: Date },
): Promise<boolean> {
  const result = await db.query(
    `INSERT INTO blocks (blocker_id, blocked_id, created_at)
     SELECT $1, id, $3 FROM users WHERE id = $2
     ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at`,
    [block.blockerId, block.blockedId, block.createdAt],
  );
  return result.rowCount === 1;
}

export async function deleteBlock(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
}

// Any user id can be blocked, so the list shows a full name only if a chat has already shown it.
const IS_FULL_NAME_KNOWN_SQL = `EXISTS (
  SELECT FROM conversations
  WHERE (customer_id = block.blocker_id AND provider_id = block.blocked_id)
    OR (
      customer_id = block.blocked_id AND provider_id = block.blocker_id
      AND subject_type <> 'quote_request'
    )
)`;

/** Newest first. An inactive account is left out, and its block stays in force. */
export async function listBlockedUsers(
  db: Database,
  blockerId: string,
  after: TimeKeyset | null,
  limit: number,
): Promise<BlockedUser[]> {
  const parameters = new SqlParameters();
  const keysetCondition = after
    ? `AND (block.created_at, block.blocked_id) < (${parameters.addValues(after)})`
    : '';
  const rows = await queryRows<{
    user: PublicUser;
    businessName: string | null;
    blockedAt: string;
  }>(
    db,
    `SELECT block.created_at AS "blockedAt",
       CASE WHEN ${IS_FULL_NAME_KNOWN_SQL}
         THEN ${buildPublicUserSql('blocked_user')}
         ELSE ${buildFirstNameUserSql('blocked_user')}
       END AS "user",
       (SELECT business.name
        FROM conversations conversation
        JOIN businesses business ON business.id = conversation.business_id
        WHERE conversation.customer_id = block.blocker_id
          AND conversation.provider_id = block.blocked_id
          AND business.hidden_reason IS NULL
        ORDER BY conversation.created_at DESC
        LIMIT 1) AS "businessName"
     FROM blocks block
     JOIN users blocked_user ON blocked_user.id = block.blocked_id AND blocked_user.is_active
     WHERE block.blocker_id = ${parameters.addValue(blockerId)} ${keysetCondition}
     ORDER BY block.created_at DESC, block.blocked_id DESC
     LIMIT ${parameters.addValue(limit)}`,
    parameters.values,
  );
  return rows.map(({ user, ...block }) => ({ ...user, ...block }));
}
