import type { Business, DailyActivity, DashboardSummary } from '@townlane/contract';

import { queryRow, queryRows, type Database } from '../../db/query';
import { buildActiveListingSql, buildRunningCampaignSql } from '../../db/visibilitySql';

// $1 is the business's id, $2 its time zone, $3 the first date and $4 the number of days.
const RANGE_START_SQL = '($3::date::timestamp AT TIME ZONE $2)';

const DAILY_ACTIVITY_SQL = `
  WITH received AS (
    SELECT daily.date, sum(daily.count) AS count
    FROM conversations conversation, LATERAL (
      SELECT (created_at AT TIME ZONE $2)::date AS date,
        count(*) FILTER (WHERE sender_id = conversation.customer_id)
      FROM messages
      WHERE conversation_id = conversation.id AND created_at >= ${RANGE_START_SQL}
      GROUP BY 1
    ) daily
    WHERE conversation.business_id = $1 AND conversation.last_message_at >= ${RANGE_START_SQL}
    GROUP BY 1
  ), sent AS (
    SELECT (created_at AT TIME ZONE $2)::date AS date, count(*)
    FROM offers
    WHERE business_id = $1 AND created_at >= ${RANGE_START_SQL}
    GROUP BY 1
  ), accepted AS (
    SELECT (accepted_at AT TIME ZONE $2)::date AS date, count(*)
    FROM offers
    WHERE business_id = $1 AND status = 'accepted' AND accepted_at >= ${RANGE_START_SQL}
    GROUP BY 1
  )
  SELECT date, coalesce(viewed.view_count, 0) AS views, coalesce(received.count, 0) AS messages,
    coalesce(sent.count, 0) AS "offersSent", coalesce(accepted.count, 0) AS "offersAccepted"
  FROM (SELECT $3::date + generate_series(0, $4 - 1) AS date) dates
  LEFT JOIN received USING (date)
  LEFT JOIN sent USING (date)
  LEFT JOIN accepted USING (date)
  LEFT JOIN business_daily_views viewed ON viewed.business_id = $1 AND viewed.view_date = date
  ORDER BY date`;

/** One row for each of `dayCount` days from `firstDate`, in the business's time zone. */
export function listDailyActivity(
  db: Database,
  business: Business,
  firstDate: string,
  dayCount: number,
): Promise<DailyActivity[]> {
  return queryRows(db, DAILY_ACTIVITY_SQL, [business.id, business.timeZone, firstDate, dayCount]);
}

export function countDashboardItems(
  db: Database,
  businessId: string,
  now: Date,
): Promise<Omit<DashboardSummary, 'inbox'>> {
  return queryRow(
    db,
    `SELECT
       (SELECT count(*) FROM stories WHERE business_id = $1 AND expires_at > $2)
         AS "activeStoryCount",
       (
         SELECT count(*) FROM campaigns
         WHERE business_id = $1 AND ${buildRunningCampaignSql('campaigns', '$2')}
       ) AS "runningCampaignCount",
       (SELECT count(*) FROM campaigns WHERE business_id = $1 AND is_visible AND starts_at > $2)
         AS "scheduledCampaignCount",
       (
         SELECT count(*) FROM events
         WHERE business_id = $1 AND is_visible AND cancelled_at IS NULL AND ends_at > $2
       ) AS "upcomingEventCount",
       (
         SELECT count(*) FROM listings
         WHERE business_id = $1 AND ${buildActiveListingSql('listings', '$2')}
       ) AS "activeListingCount",
       (SELECT count(*) FROM reviews WHERE business_id = $1 AND is_visible AND reply_text IS NULL)
         AS "unansweredReviewCount"`,
    [businessId, now],
  );
}
