import type { ModerationAction, Page, PageQuery } from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import { findReportableContent } from '../reports';
import { reinstateAccount } from './accountService';
import { findAction, listActions, markActionsUndone } from './actionQueries';
import { logAction } from './logAction';
import { setHiddenReason } from './setHiddenReason';

export async function getHistoryPage(
  { db }: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<ModerationAction>> {
  const rows = await listActions(db, parseCursor(cursor, timeKeysetSchema), limit + 1);
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Undoes a hide or a suspension. Any other cause that keeps the content from view stays. */
export async function undoAction(
  context: Context,
  moderatorId: string,
  actionId: string,
): Promise<void> {
  const { db } = context;
  const action = await findAction(db, actionId);
  if (!action) throw new ApiError('not_found');

  const { targetType, targetId, isRestorable } = action;
  if (!isRestorable || !targetType || !targetId) throw new ApiError('not_restorable');
  if (targetType === 'user') return reinstateAccount(context, moderatorId, targetId);

  const wasInEffect = await markActionsUndone(db, targetId);
  const content = await findReportableContent(db, { targetType, targetId });
  if (!wasInEffect || !content) throw new ApiError('not_restorable');
  await setHiddenReason(db, targetType, content, null);
  await logAction(context, { type: 'restore', moderatorId, content });
}
