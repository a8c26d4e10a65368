import { subHours } from 'date-fns';

import type { Database } from '../../db/query';

const WINDOW_HOURS = 30 * 24;
const MIN_CONVERSATION_COUNT = 3;

// $1 is the start of the window. The clocks of two instances can differ, hence the floor of 0.
const MEDIAN_REPLY_SECONDS_SQL = `(
  SELECT percentile_cont(0.5)
    WITHIN GROUP (ORDER BY greatest(extract(epoch FROM replied_at - inquired_at), 0))::integer
  FROM conversations
  WHERE business_id = businesses.id AND inquired_at > $1 AND replied_at IS NOT NULL
  HAVING count(*) >= ${MIN_CONVERSATION_COUNT}
)`;

const REPLY_TIME_EXPIRY_SQL = `(
  SELECT inquired_at + interval '${WINDOW_HOURS} hours'
  FROM conversations
  WHERE business_id = businesses.id AND replied_at IS NOT NULL
  ORDER BY inquired_at DESC
  OFFSET ${MIN_CONVERSATION_COUNT - 1} LIMIT 1
)`;

export async function recomputeReplyTime(
  db: Database,
  businessId: string,
  now: Date,
): Promise<void> {
  await db.query(
    `UPDATE businesses
     SET median_reply_seconds = ${MEDIAN_REPLY_SECONDS_SQL},
       reply_time_expires_at = ${REPLY_TIME_EXPIRY_SQL}
     WHERE id = $2`,
    [subHours(now, WINDOW_HOURS), businessId],
  );
}

/** Drops the conversations that have left the window from every published reply time. */
export async function recomputePublishedReplyTimes(db: Database, now: Date): Promise<void> {
  await db.query(
    `UPDATE businesses SET median_reply_seconds = ${MEDIAN_REPLY_SECONDS_SQL}
     WHERE median_reply_seconds IS NOT NULL
       AND median_reply_seconds IS DISTINCT FROM ${MEDIAN_REPLY_SECONDS_SQL}`,
    [subHours(now, WINDOW_HOURS)],
  );
}
