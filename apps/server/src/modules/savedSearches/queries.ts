import { getSearchKey, type ListingSearch, type SavedSearch } from '@townlane/contract';

import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query';

export interface SavedSearchRow extends Omit<SavedSearch, 'newMatchCount'> {
  userId: string;
}

const SELECT_SAVED_SEARCHES_SQL = `
  SELECT saved_search.id, user_id AS "userId", search, city.name AS "cityName",
    city.currency AS "cityCurrency", has_alerts AS "hasAlerts", seen_at AS "seenAt",
    created_at AS "createdAt"
  FROM saved_searches saved_search
  JOIN cities city ON city.id = saved_search.city_id
  WHERE user_id = $1`;

export function listSavedSearchRows(db: Database, userId: string): Promise<SavedSearchRow[]> {
  return queryRows(db, `${SELECT_SAVED_SEARCHES_SQL} ORDER BY created_at DESC, id`, [userId]);
}

export function findSavedSearchRow(
  db: Database,
  userId: string,
  id: string,
): Promise<SavedSearchRow | null> {
  return queryOptionalRow(db, `${SELECT_SAVED_SEARCHES_SQL} AND saved_search.id = $2`, [
    userId,
    id,
  ]);
}

/** Returns the id of the new row, or of the user's equivalent search. */
export async function upsertSavedSearch(
  db: Database,
  userId: string,
  search: ListingSearch,
  now: Date,
): Promise<string> {
  const row = await queryRow<{ id: string }>(
    db,
    `INSERT INTO saved_searches (user_id, search, search_key, city_id, seen_at, checked_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $5, $5)
     ON CONFLICT (user_id, search_key) DO UPDATE SET search = $2
     RETURNING id`,
    [userId, search, getSearchKey(search), search.cityId, now],
  );
  return row.id;
}

/** What was published while alerts were off raises no alert afterwards. */
export async function updateHasAlerts(
  db: Database,
  id: string,
  hasAlerts: boolean,
  now: Date,
): Promise<void> {
  await db.query(
    'UPDATE saved_searches SET has_alerts = $2, checked_at = $3 WHERE id = $1 AND has_alerts <> $2',
    [id, hasAlerts, now],
  );
}

export async function updateSeenTime(db: Database, id: string, now: Date): Promise<void> {
  await db.query('UPDATE saved_searches SET seen_at = $2 WHERE id = $1', [id, now]);
}

export async function deleteSavedSearchRow(db: Database, id: string): Promise<void> {
  await db.query('DELETE FROM saved_searches WHERE id = $1', [id]);
}
