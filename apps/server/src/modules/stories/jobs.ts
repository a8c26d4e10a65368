import type { PeriodicJob } from '../../jobs/types';
import { deleteExpiredStories } from './queries';

export const storyPeriodicJobs: PeriodicJob[] = [
  {
    name: 'delete_expired_stories',
    schedule: '20 4 * * *',
    run: (context) => deleteExpiredStories(context.db, context.now),
  },
];
