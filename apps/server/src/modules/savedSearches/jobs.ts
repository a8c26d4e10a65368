import { subHours, subMinutes } from 'date-fns';

import { runInTransaction, type Context } from '../../context';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { PeriodicJob } from '../../jobs/types';
import { insertAlerts, lockDueSearches, updateCheckedTime } from './alertQueries';
import { listMatches } from './matchQueries';

const SEARCH_BATCH_SIZE = 20;
const MIN_ALERT_INTERVAL_HOURS = 1;

// A listing commits shortly after its published_at, so the newest wait for the next run.
const COMMIT_MARGIN_MINUTES = 1;

/** Returns the last id that it checked, or undefined when no search after `afterId` is due. */
async function checkBatch(
  context: Context,
  afterId: string | undefined,
): Promise<string | undefined> {
  const { db, now } = context;
  const publishedUntil = subMinutes(now, COMMIT_MARGIN_MINUTES);
  const scopes = await lockDueSearches(db, {
    afterId,
    publishedUntil,
    lastAlertCutoff: subHours(now, MIN_ALERT_INTERVAL_HOURS),
    limit: SEARCH_BATCH_SIZE,
  });
  if (scopes.length === 0) return undefined;

  const alertIds = await insertAlerts(db, await listMatches(db, scopes, now), now);
  if (alertIds.length > 0) await enqueueJob(db, 'notify_saved_search_alerts', { alertIds });

  const checkedIds = scopes.map((scope) => scope.id);
  await updateCheckedTime(db, checkedIds, publishedUntil);
  return checkedIds.at(-1);
}

export const checkSavedSearchesJob: PeriodicJob = {
  name: 'check_saved_searches',
  schedule: '*/5 * * * *',
  async run(context) {
    let lastId: string | undefined;
    do {
      lastId = await runInTransaction(context, (transaction) => checkBatch(transaction, lastId));
    } while (lastId);
  },
};
