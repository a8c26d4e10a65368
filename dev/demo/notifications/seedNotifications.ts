import type { NotificationType } from '@townlane/contract';
import type { Context } from '@townlane/server/context';
import { queryRows } from '@townlane/server/db/query';
import { insertNotifications, type Recipient } from '@townlane/server/modules/notifications';
import { subDays, subHours } from 'date-fns';

import { DEMO_ACCOUNTS } from '../accounts';
import { seedSavedSearches } from './seedSavedSearches';

const HISTORY_DAYS = 30;
const UNREAD_HOURS = 4;

interface PastEvent extends Recipient {
  type: NotificationType;
  time: string;
}

const PAST_EVENTS_SQL = `
  SELECT 'quote_request', owner_id, id, NULL::timestamptz, created_at
  FROM quote_requests JOIN quote_request_matches ON request_id = id
  WHERE status = 'open'
  UNION
  SELECT 'offer_received', customer_id, offers.id, NULL, offers.created_at
  FROM offers JOIN quote_requests ON quote_requests.id = request_id
  UNION
  SELECT 'offer_accepted', owner_id, offers.id, NULL, accepted_at
  FROM offers JOIN businesses ON businesses.id = business_id
  UNION
  SELECT 'review_received', owner_id, reviews.id, reviews.created_at, reviews.created_at
  FROM reviews JOIN businesses ON businesses.id = business_id
  UNION
  SELECT 'review_replied', author_id, id, created_at, replied_at FROM reviews
  UNION
  SELECT 'saved_search_match', user_id, alert.id, NULL, alert.created_at
  FROM saved_search_alerts alert JOIN saved_searches ON saved_searches.id = saved_search_id
  UNION
  SELECT 'event_reminder', user_id, id, starts_at, starts_at - interval '24 hours'
  FROM events JOIN event_interests ON event_id = id
  UNION
  SELECT 'content_hidden', author_id, id, NULL, created_at
  FROM moderation_actions WHERE type = 'hide'`;

function listPastEvents({ db, now }: Context): Promise<PastEvent[]> {
  const emails = Object.values(DEMO_ACCOUNTS).map((account) => account.email);
  return queryRows(
    db,
    `SELECT event.*
     FROM (${PAST_EVENTS_SQL}) event (type, "userId", "subjectId", "subjectTime", time)
     JOIN users ON users.id = event."userId"
     WHERE users.email = ANY ($1) AND event.time BETWEEN $2 AND $3`,
    [emails, subDays(now, HISTORY_DAYS), now],
  );
}

/** Otherwise the worker would announce and email years of seeded activity at once. */
async function discardPendingNotifications({ db }: Context): Promise<void> {
  await db.query(
    `SELECT FROM graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs WHERE starts_with(task_identifier, 'notify_')
     ))`,
  );
  await db.query(
    'UPDATE conversation_members SET push_pending_since = NULL, email_pending_since = NULL',
  );
}

/** Gives the demo accounts the notifications of the seeded activity. It must run last. */
export async function seedNotifications(context: Context): Promise<void> {
  const { db, now } = context;
  await discardPendingNotifications(context);
  await seedSavedSearches(context);
  for (const { type, time, ...recipient } of await listPastEvents(context)) {
    await insertNotifications(db, type, [recipient], new Date(time));
  }
  await db.query('UPDATE notifications SET read_at = $1 WHERE created_at < $1', [
    subHours(now, UNREAD_HOURS),
  ]);
}
