import { getPurgeTime, PURGE_DELAY_DAYS } from '@townlane/contract';
import { subHours } from 'date-fns';

import { runInTransaction, type Context } from '../../context';
import { enqueueJob, enqueuePeriodicJob } from '../../jobs/enqueueJob';
import { deleteRateLimits } from '../../rateLimits';
import { getUser } from '../account';
import { lockAccountStatus } from '../accountStatus';
import { deleteSignInRecords } from '../auth';
import { pruneSearchWordsJob } from '../textSearch';
import { deleteUserRows, listUploadUrls } from './purgeQueries';
import { listDueUserIds } from './queries';

/**
 * Deletes every row of an account, and enqueues the deletion of its files and search words. The
 * caller holds the lock of `lockAccountStatus`.
 */
export async function purgeAccount(context: Context, userId: string): Promise<void> {
  const { db } = context;
  const { email } = await getUser(db, userId);
  const urls = await listUploadUrls(db, userId);

  await deleteUserRows(db, userId);
  await deleteRateLimits(db, userId);
  await deleteSignInRecords(context, email);
  await enqueueJob(db, 'delete_media_files', { urls });
  await enqueuePeriodicJob(db, pruneSearchWordsJob);
}

async function purgeAccountIfDue(context: Context, userId: string): Promise<void> {
  // The user may have cancelled since the due accounts were listed.
  const status = await lockAccountStatus(context.db, userId);
  const requestedAt = status?.deletionRequestedAt;
  if (requestedAt && getPurgeTime(requestedAt) <= context.now) await purgeAccount(context, userId);
}

/** Each account has its own transaction, so that one failure does not block the others. */
export async function purgeDueAccounts(context: Context): Promise<void> {
  const requestedUntil = subHours(context.now, PURGE_DELAY_DAYS * 24);
  for (const userId of await listDueUserIds(context.db, requestedUntil)) {
    try {
      await runInTransaction(context, (transaction) => purgeAccountIfDue(transaction, userId));
    } catch (error) {
      context.logger.error({ err: error, userId }, 'Account purge failed');
    }
  }
}
