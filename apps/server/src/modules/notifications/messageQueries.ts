import type { NotificationChannel } from '@townlane/contract';

import { queryRows, type Database } from '../../db/query';
import type { Recipient } from './queries';

const PENDING_COLUMNS: Record<NotificationChannel, string> = {
  push: 'push_pending_since',
  email: 'email_pending_since',
};

/** Clears and returns the members pending since `cutoff`. It never waits for a message's lock. */
export function claimPendingMembers(
  db: Database,
  channel: NotificationChannel,
  cutoff: Date,
  limit: number,
): Promise<(Recipient & { isUnread: boolean })[]> {
  const column = PENDING_COLUMNS[channel];
  return queryRows(
    db,
    `WITH pending AS (
       SELECT conversation_id, user_id FROM conversation_members
       WHERE ${column} <= $1
       ORDER BY ${column}
       LIMIT $2
       FOR NO KEY UPDATE SKIP LOCKED
     )
     UPDATE conversation_members member SET ${column} = NULL
     FROM pending
     WHERE member.conversation_id = pending.conversation_id AND member.user_id = pending.user_id
     RETURNING member.user_id AS "userId", member.conversation_id AS "subjectId",
       member.unread_count > 0 AS "isUnread"`,
    [cutoff, limit],
  );
}
