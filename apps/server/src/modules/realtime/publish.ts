import type { ServerFrame } from '@townlane/contract';

import type { Database } from '../../db/query';
import { encodeEvents, REALTIME_CHANNEL, type RealtimeEvent } from './events';

export async function publishEvents(db: Database, events: RealtimeEvent[]): Promise<void> {
  await db.query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload', [
    REALTIME_CHANNEL,
    encodeEvents(events),
  ]);
}

/** Sends `event` to every instance. Inside a transaction, PostgreSQL delivers it on commit. */
export function publishEvent(db: Database, event: RealtimeEvent): Promise<void> {
  return publishEvents(db, [event]);
}

/** Sends `frame` to all open sockets of `userIds`. */
export function publishFrame(db: Database, userIds: string[], frame: ServerFrame): Promise<void> {
  return publishEvent(db, { type: 'frame', userIds, frame });
}
