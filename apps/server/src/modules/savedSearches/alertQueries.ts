import { queryRows, type Database } from '../../db/query';
import type { Matches, MatchScope } from './matchQueries';

interface DueSearchOptions {
  /** The last id of the previous batch. */
  afterId: string | undefined;
  publishedUntil: Date;
  /** A search with a later alert is not due. */
  lastAlertCutoff: Date;
  limit: number;
}

/** Locks, in id order, the searches that may raise an alert and whose city has a new listing. */
export function lockDueSearches(
  db: Database,
  { afterId, publishedUntil, lastAlertCutoff, limit }: DueSearchOptions,
): Promise<MatchScope[]> {
  return queryRows(
    db,
    `SELECT id, user_id AS "userId", search,
       (SELECT currency FROM cities WHERE id = saved_search.city_id) AS "cityCurrency",
       greatest(checked_at, seen_at) AS "publishedAfter", $1::timestamptz AS "publishedUntil"
     FROM saved_searches saved_search
     WHERE has_alerts ${afterId ? 'AND id > $4' : ''}
       AND checked_at < (
         SELECT max(published_at) FROM listings
         WHERE city_id = saved_search.city_id AND is_visible AND published_at <= $1
       )
       AND NOT EXISTS (
         SELECT FROM saved_search_alerts WHERE saved_search_id = saved_search.id AND created_at > $2
       )
     ORDER BY id
     LIMIT $3
     FOR NO KEY UPDATE SKIP LOCKED`,
    [publishedUntil, lastAlertCutoff, limit, ...(afterId ? [afterId] : [])],
  );
}

export async function updateCheckedTime(
  db: Database,
  ids: string[],
  checkedAt: Date,
): Promise<void> {
  await db.query('UPDATE saved_searches SET checked_at = $2 WHERE id = ANY ($1)', [ids, checkedAt]);
}

/** Stores an alert for each search that has a match, and returns the new ids. */
export async function insertAlerts(db: Database, matches: Matches[], now: Date): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `INSERT INTO saved_search_alerts (saved_search_id, listing_ids, created_at)
     SELECT "savedSearchId", "listingIds", $2
     FROM json_to_recordset($1) AS ("savedSearchId" uuid, "listingIds" uuid[])
     WHERE "listingIds" <> '{}'
     RETURNING id`,
    [JSON.stringify(matches), now],
  );
  return rows.map((row) => row.id);
}
