import type { ServerFrame } from '@townlane/contract';

import type { Database } from '../../db/query';

export const REALTIME_CHANNEL = 'townlane_realtime';

// A NOTIFY payload holds under 8,000 bytes, and each id takes 39.
const MAX_IDS_PER_NOTIFICATION = 150;

export type RealtimeEvent =
  | { type: 'frame'; userIds: string[]; frame: ServerFrame }
  | { type: 'session_revoked'; userId: string; sessionId: string }
  | { type: 'user_revoked'; userId: string };

/** Sends `event` to every instance. Inside a transaction, PostgreSQL delivers it on commit. */
export async function publishEvent(db: Database, event: RealtimeEvent): Promise<void> {
  await db.query('SELECT pg_notify($1, $2)', [REALTIME_CHANNEL, JSON.stringify(event)]);
}

/** Sends a frame of at most 2,000 bytes to all open sockets of `userIds`. */
export async function publishFrame(
  db: Database,
  userIds: string[],
  frame: ServerFrame,
): Promise<void> {
  for (let offset = 0; offset < userIds.length; offset += MAX_IDS_PER_NOTIFICATION) {
    const batchUserIds = userIds.slice(offset, offset + MAX_IDS_PER_NOTIFICATION);
    await publishEvent(db, { type: 'frame', userIds: batchUserIds, frame });
  }
}
