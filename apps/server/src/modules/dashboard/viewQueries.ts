import type { Database } from '../../db/query';

interface View {
  businessId: string;
  viewerId: string;
  date: string;
  dayEndsAt: Date;
}

/** Counts the view, unless the viewer has been counted on that day. */
export async function insertView(db: Database, view: View): Promise<void> {
  await db.query(
    `WITH viewer AS (
       INSERT INTO business_viewers (business_id, viewer_id, expires_at)
       VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING
       RETURNING business_id
     ), daily AS (
       INSERT INTO business_daily_views (business_id, view_date, view_count)
       SELECT business_id, $4, 1 FROM viewer
       ON CONFLICT (business_id, view_date)
         DO UPDATE SET view_count = business_daily_views.view_count + 1
     )
     UPDATE businesses SET view_count = view_count + 1 WHERE id = (SELECT business_id FROM viewer)`,
    [view.businessId, view.viewerId, view.dayEndsAt, view.date],
  );
}

export async function deleteExpiredViewers(db: Database, now: Date): Promise<void> {
  await db.query('DELETE FROM business_viewers WHERE expires_at <= $1', [now]);
}
