import { NOTIFICATION_RETENTION_DAYS } from '@townlane/contract';
import { subHours } from 'date-fns';

import { runInTransaction, type Context } from '../../context';
import { enqueueJob } from '../../jobs/enqueueJob';
import {
  BATCH_SIZE,
  deleteExpiredBatch,
  deleteUnattachedUploads,
  listUploadBatch,
  type ExpiryRule,
} from './queries';

/** A form draft on a phone refers to uploads that no record shows yet. */
export const UNUSED_UPLOAD_RETENTION_DAYS = 30;
const IDEMPOTENCY_KEY_RETENTION_DAYS = 7;

function listExpiryRules(now: Date): ExpiryRule[] {
  const notificationCutoff = subHours(now, NOTIFICATION_RETENTION_DAYS * 24);
  return [
    { table: 'sign_in_codes', column: 'expires_at', cutoff: now },
    { table: 'sessions', column: 'expires_at', cutoff: now },
    { table: 'socket_tokens', column: 'expires_at', cutoff: now },
    { table: 'rate_limits', column: 'expire', cutoff: now.getTime() },
    { table: 'notifications', column: 'created_at', cutoff: notificationCutoff },
    { table: 'notification_deliveries', column: 'created_at', cutoff: notificationCutoff },
    { table: 'saved_search_alerts', column: 'created_at', cutoff: notificationCutoff },
    {
      table: 'idempotency_keys',
      column: 'created_at',
      cutoff: subHours(now, IDEMPOTENCY_KEY_RETENTION_DAYS * 24),
    },
  ];
}

export async function deleteExpiredRows({ db, now }: Context): Promise<void> {
  for (const rule of listExpiryRules(now)) {
    let deletedCount = BATCH_SIZE;
    while (deletedCount === BATCH_SIZE) deletedCount = await deleteExpiredBatch(db, rule);
  }
}

/** A job deletes the files, so that they go only after their rows have. */
export async function deleteUnusedUploads(context: Context): Promise<void> {
  const createdUntil = subHours(context.now, UNUSED_UPLOAD_RETENTION_DAYS * 24);
  let afterUrl: string | undefined = '';
  while (afterUrl !== undefined) {
    const batchUrls = await listUploadBatch(context.db, afterUrl);
    await runInTransaction(context, async ({ db }) => {
      const urls = await deleteUnattachedUploads(db, batchUrls, createdUntil);
      if (urls.length > 0) await enqueueJob(db, 'delete_media_files', { urls });
    });
    afterUrl = batchUrls.at(-1);
  }
}
