import type { PeriodicJob } from '../../jobs/types';
import { deleteExpiredViewers } from './viewQueries';

export const dashboardPeriodicJobs: PeriodicJob[] = [
  {
    name: 'delete_expired_viewers',
    // Every time zone's midnight falls on a quarter of an hour.
    schedule: '*/15 * * * *',
    run: (context) => deleteExpiredViewers(context.db, context.now),
  },
];
