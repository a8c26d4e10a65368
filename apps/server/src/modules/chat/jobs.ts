import type { PeriodicJob } from '../../jobs/types';
import { recomputePublishedReplyTimes } from './replyTimeQueries';

export const replyTimeJob: PeriodicJob = {
  name: 'recompute_reply_times',
  schedule: '23 * * * *',
  run: ({ db, now }) => recomputePublishedReplyTimes(db, now),
};
