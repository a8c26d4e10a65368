import type { ModeratedAccount, User } from '@townlane/contract';

import { buildIsoTimestampSql } from '../../db/isoTimestamp';
import type { TimeKeyset } from '../../db/pagination';
import { queryRows, type Database } from '../../db/query';
import { buildPublicUserSql } from '../account';

/** The `ModeratedAccount` of the `users` row with the alias `account`. */
export const MODERATED_ACCOUNT_SQL = `${buildPublicUserSql('account')}::jsonb || jsonb_build_object(
  'role', account.role,
  'createdAt', ${buildIsoTimestampSql('account.created_at')},
  'suspendedAt', ${buildIsoTimestampSql('account.suspended_at')},
  'suspensionReason', account.suspension_reason,
  'deletionRequestedAt', ${buildIsoTimestampSql('account.deletion_requested_at')},
  'hiddenCount', (
    SELECT count(DISTINCT target_id) FROM moderation_actions
    WHERE author_id = account.id AND type = 'hide' AND is_in_effect
  )
)`;

const STATUS_COLUMNS = {
  suspendedAt: 'suspended_at',
  deletionRequestedAt: 'deletion_requested_at',
};
export type StatusField = keyof typeof STATUS_COLUMNS;

/** The accounts whose `field` is set, earliest first. */
export async function listAccountsByStatus(
  db: Database,
  field: StatusField,
  after: TimeKeyset | null,
  limit: number,
): Promise<ModeratedAccount[]> {
  const column = STATUS_COLUMNS[field];
  const rows = await queryRows<{ account: ModeratedAccount }>(
    db,
    `SELECT ${MODERATED_ACCOUNT_SQL} AS account
     FROM users account
     WHERE ${column} IS NOT NULL ${after ? `AND (${column}, id) > ($2, $3)` : ''}
     ORDER BY ${column}, id
     LIMIT $1`,
    [limit, ...(after ?? [])],
  );
  return rows.map((row) => row.account);
}

/** Returns false if no account has `email`. */
export async function updateUserRole(
  db: Database,
  email: string,
  role: User['role'],
): Promise<boolean> {
  const result = await db.query('UPDATE users SET role = $2 WHERE email = $1', [email, role]);
  return result.rowCount === 1;
}
