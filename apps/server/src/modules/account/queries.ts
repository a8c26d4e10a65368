import { DEFAULT_DISPLAY_NAME, type UpdateUserInput, type User } from '@townlane/contract';

import { queryRow, type Database } from '../../db/query';

/** A SQL expression for the `PublicUser` of the `users` row that `alias` names. */
export function buildPublicUserSql(alias: string): string {
  return `json_build_object(
    'id', ${alias}.id,
    'displayName', coalesce(${alias}.display_name, '${DEFAULT_DISPLAY_NAME}'),
    'avatarUrl', ${alias}.avatar_url
  )`;
}

/** Like `buildPublicUserSql`, with the first name alone and no avatar. */
export function buildFirstNameUserSql(alias: string, idSql = `${alias}.id`): string {
  return `json_build_object(
    'id', ${idSql},
    'displayName',
      coalesce(substring(${alias}.display_name FROM '^[^\\s\\u00a0\\u3000]+'), '${DEFAULT_DISPLAY_NAME}'),
    'avatarUrl', NULL
  )`;
}

export function getUser(db: Database, userId: string): Promise<User> {
  return queryRow(
    db,
    `SELECT id, coalesce(display_name, $2) AS "displayName",
       display_name IS NOT NULL AS "hasDisplayName", avatar_url AS "avatarUrl", email, phone, role,
       current_city_id AS "currentCityId", created_at AS "createdAt",
       deletion_requested_at AS "deletionRequestedAt"
     FROM users
     WHERE id = $1`,
    [userId, DEFAULT_DISPLAY_NAME],
  );
}

/** An omitted field keeps its value, and null clears it. The neutral name is not a chosen one. */
export async function updateUser(
  db: Database,
  userId: string,
  changes: UpdateUserInput,
): Promise<void> {
  await db.query(
    `UPDATE users
     SET display_name = coalesce(nullif($2, $3), display_name),
       avatar_url = CASE WHEN $4 THEN $5 ELSE avatar_url END,
       phone = CASE WHEN $6 THEN $7 ELSE phone END,
       current_city_id = CASE WHEN $8 THEN $9 ELSE current_city_id END
     WHERE id = $1`,
    [
      userId,
      changes.displayName,
      DEFAULT_DISPLAY_NAME,
      changes.avatarUrl !== undefined,
      changes.avatarUrl,
      changes.phone !== undefined,
      changes.phone,
      changes.currentCityId !== undefined,
      changes.currentCityId,
    ],
  );
}

/** Serializes a user's concurrent creates, so that a limit on their records holds. */
export async function lockUser(db: Database, userId: string): Promise<void> {
  await db.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}
