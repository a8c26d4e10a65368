import type { Favourite, FavouriteTarget } from '@townlane/contract';

import type { TimeKeyset } from '../../db/pagination';
import { queryRows, SqlParameters, type Database } from '../../db/query';

export type FavouriteRow = Omit<Favourite, 'business' | 'listing'>;

interface FavouriteFilter {
  userId: string;
  targetType: FavouriteTarget['targetType'] | undefined;
  after: TimeKeyset | null;
  rowCount: number;
}

export function listFavouriteRows(
  db: Database,
  { userId, targetType, after, rowCount }: FavouriteFilter,
): Promise<FavouriteRow[]> {
  const parameters = new SqlParameters();
  const conditions = [`user_id = ${parameters.addValue(userId)}`];
  if (targetType) conditions.push(`target_type = ${parameters.addValue(targetType)}`);
  if (after) conditions.push(`(created_at, target_id) < (${parameters.addValues(after)})`);

  return queryRows(
    db,
    `SELECT target_id AS id, user_id AS "userId", target_type AS "targetType",
       target_id AS "targetId", created_at AS "createdAt"
     FROM favourites
     WHERE ${conditions.join(' AND ')}
     ORDER BY created_at DESC, target_id DESC
     LIMIT ${parameters.addValue(rowCount)}`,
    parameters.values,
  );
}

export async function listFavouriteIds(db: Database, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'SELECT target_id AS id FROM favourites WHERE user_id = $1',
    [userId],
  );
  return rows.map((row) => row.id);
}

export async function insertFavourite(
  db: Database,
  userId: string,
  target: FavouriteTarget,
  now: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO favourites (user_id, target_type, target_id, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [userId, target.targetType, target.targetId, now],
  );
}

export async function deleteFavourite(
  db: Database,
  userId: string,
  target: FavouriteTarget,
): Promise<void> {
  await db.query(
    'DELETE FROM favourites WHERE user_id = $1 AND target_type = $2 AND target_id = $3',
    [userId, target.targetType, target.targetId],
  );
}
