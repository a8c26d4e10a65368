import type { Context } from '@townlane/server/context';

import { DEMO_ACCOUNTS } from '../accounts';

const HISTORY_DAYS = 180;

/** Gives the demo owners' businesses daily views with growth, a weekly cycle and noise. */
export async function seedViews(context: Context): Promise<void> {
  await context.db.query(
    `WITH inserted AS (
       INSERT INTO business_daily_views (business_id, view_date, view_count)
       SELECT business.id, ($1::timestamptz AT TIME ZONE city.time_zone)::date - age_days,
         (14 + length(business.name) * 1.5)
           * power(0.994, age_days)
           * (1 + 0.2 * cos(2 * pi() * age_days / 7))
           * (1 + hashtext(business.name || age_days) % 20 / 100.0)
       FROM businesses business
       JOIN users owner ON owner.id = business.owner_id
       JOIN cities city ON city.id = business.city_id
       CROSS JOIN generate_series(0, $2 - 1) age_days
       WHERE owner.email = ANY($3)
       RETURNING business_id, view_count
     )
     UPDATE businesses SET view_count = totals.view_count
     FROM (SELECT business_id, sum(view_count) AS view_count FROM inserted GROUP BY 1) totals
     WHERE id = totals.business_id`,
    [context.now, HISTORY_DAYS, [DEMO_ACCOUNTS.owner.email, DEMO_ACCOUNTS.secondOwner.email]],
  );
}
