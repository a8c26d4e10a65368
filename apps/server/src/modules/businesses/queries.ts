import type { Business, Coordinates } from '@townlane/contract';

import { JsonText, queryJsonText } from '../../db/jsonText';
import type { TimeKeyset } from '../../db/pagination';
import { queryRows, type Database } from '../../db/query';
import { buildRequestedIdsSql } from '../../db/requestedIdsSql';
import { buildBusinessColumnsSql, BUSINESS_JOINS_SQL } from './businessColumns';

const FIND_BUSINESS_SQL = `
  SELECT ${buildBusinessColumnsSql({ nowSql: '$3', viewerIdSql: '$2' })}
  FROM businesses business ${BUSINESS_JOINS_SQL}
  WHERE business.id = $1
    AND (business.is_visible OR (business.owner_id = $2 AND business.deleted_at IS NULL))`;

/** A visible business, or a hidden one that `viewerId` owns. */
export async function findBusinessById(
  db: Database,
  businessId: string,
  viewerId: string | null,
  now: Date,
): Promise<Business | null> {
  // Named, because planning this statement costs more than running it.
  const result = await db.query<Business>({
    name: 'find_business',
    text: FIND_BUSINESS_SQL,
    values: [businessId, viewerId, now],
  });
  return result.rows[0] ?? null;
}

const LIST_BUSINESSES_SQL = `
  SELECT ${buildBusinessColumnsSql({
    nowSql: '$2',
    originSql: 'CASE WHEN $3::float8 IS NULL THEN city.point ELSE to_unit_vector($3, $4) END',
  })}
  FROM ${buildRequestedIdsSql('$1')}
  JOIN businesses business ON business.id = requested.id ${BUSINESS_JOINS_SQL}
  WHERE business.is_visible
  ORDER BY requested.index`;

export async function listVisibleBusinesses(
  db: Database,
  businessIds: string[],
  origin: Coordinates | null,
  now: Date,
): Promise<Business[]> {
  // Named, because planning this statement costs more than running it.
  const result = await db.query<Business>({
    name: 'list_businesses',
    text: LIST_BUSINESSES_SQL,
    values: [businessIds, now, origin?.lat, origin?.lng],
  });
  return result.rows;
}

/** Like `listVisibleBusinesses`, for a response that needs no field of them. */
export async function serializeVisibleBusinesses(
  db: Database,
  businessIds: string[],
  origin: Coordinates,
  now: Date,
): Promise<JsonText<Business[]>> {
  if (businessIds.length === 0) return new JsonText('[]');
  return queryJsonText(db, {
    name: 'serialize_businesses',
    text: LIST_BUSINESSES_SQL,
    values: [businessIds, now, origin.lat, origin.lng],
  });
}

/** The businesses of `ownerId`, hidden ones included, oldest first. */
export function listBusinessesByOwner(
  db: Database,
  ownerId: string,
  after: TimeKeyset | null,
  rowCount: number,
  now: Date,
): Promise<Business[]> {
  return queryRows(
    db,
    `SELECT ${buildBusinessColumnsSql({ nowSql: '$2', viewerIdSql: '$1' })}
     FROM businesses business ${BUSINESS_JOINS_SQL}
     WHERE business.owner_id = $1 AND business.deleted_at IS NULL
       ${after ? 'AND (business.created_at, business.id) > ($4, $5)' : ''}
     ORDER BY business.created_at, business.id
     LIMIT $3`,
    [ownerId, now, rowCount, ...(after ?? [])],
  );
}

/** The names of the `rowCount` visible businesses nearest to `point`. */
export function listNearestNames(
  db: Database,
  cityId: number,
  point: Coordinates,
  rowCount: number,
): Promise<Pick<Business, 'id' | 'name' | 'distanceMeters'>[]> {
  return queryRows(
    db,
    `SELECT id, name, convert_chord_to_meters(point <-> to_unit_vector($2, $3)) AS "distanceMeters"
     FROM businesses
     WHERE city_id = $1 AND is_visible
     ORDER BY point <-> to_unit_vector($2, $3)
     LIMIT $4`,
    [cityId, point.lat, point.lng, rowCount],
  );
}

/** The ids of the candidates whose name resembles `name`, or part of it, closest first. */
export async function listIdsBySimilarity(
  db: Database,
  name: string,
  candidates: { id: string; name: string }[],
  minSimilarity: number,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    `SELECT id
     FROM json_to_recordset($2) candidate (id uuid, name text),
       greatest(strict_word_similarity($1, name), strict_word_similarity(name, $1)) similarity
     WHERE similarity >= $3 OR name = $1
     ORDER BY similarity DESC, id`,
    [name, JSON.stringify(candidates), minSimilarity],
  );
  return rows.map((row) => row.id);
}
