import type { ModeratedAccount, Page, PageQuery } from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import { lockAccountStatus, saveAccountStatus, type AccountStatus } from '../accountStatus';
import { purgeAccount } from '../privacy';
import { findReportableContent } from '../reports';
import { listAccountsByStatus, type StatusField } from './accountQueries';
import { markActionsUndone } from './actionQueries';
import { logAction } from './logAction';
import { resolveTargetReports } from './resolveTargetReports';

async function lockAccount({ db }: Context, userId: string): Promise<AccountStatus> {
  const status = await lockAccountStatus(db, userId);
  if (!status) throw new ApiError('not_found');
  return status;
}

export async function getAccountPage(
  { db }: Context,
  field: StatusField,
  { cursor, limit }: PageQuery,
): Promise<Page<ModeratedAccount>> {
  const after = parseCursor(cursor, timeKeysetSchema);
  const rows = await listAccountsByStatus(db, field, after, limit + 1);
  return createPage(rows, limit, (row) => [row[field], row.id]);
}

/** Repeating it changes nothing. */
export async function suspendAccount(
  context: Context,
  moderatorId: string,
  userId: string,
  reason: string,
): Promise<void> {
  const status = await lockAccount(context, userId);
  if (status.role === 'moderator') throw new ApiError('moderator_account');
  if (status.suspendedAt) return;

  const suspendedAt = context.now.toISOString();
  await saveAccountStatus(context, { ...status, suspendedAt, suspensionReason: reason });
  await resolveTargetReports(context.db, { targetId: userId, outcome: 'hidden', moderatorId });
  const content = await findReportableContent(context.db, { targetType: 'user', targetId: userId });
  await logAction(context, { type: 'suspend', moderatorId, content, reason });
}

/** Repeating it changes nothing. */
export async function reinstateAccount(
  context: Context,
  moderatorId: string,
  userId: string,
): Promise<void> {
  const status = await lockAccount(context, userId);
  if (!status.suspendedAt) return;

  await saveAccountStatus(context, { ...status, suspendedAt: null, suspensionReason: null });
  await markActionsUndone(context.db, userId);
  const content = await findReportableContent(context.db, { targetType: 'user', targetId: userId });
  await logAction(context, { type: 'reinstate', moderatorId, content });
}

/** Purges an account whose owner has asked for it. The log entry does not identify the account. */
export async function purgeRequestedAccount(
  context: Context,
  moderatorId: string,
  userId: string,
): Promise<void> {
  const status = await lockAccountStatus(context.db, userId);
  if (!status?.deletionRequestedAt) {
    throw new ApiError('not_found', { message: 'This account is no longer awaiting deletion.' });
  }
  await purgeAccount(context, userId);
  await logAction(context, { type: 'purge', moderatorId });
}
