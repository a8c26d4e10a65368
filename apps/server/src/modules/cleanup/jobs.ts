import type { PeriodicJob } from '../../jobs/types';
import { deleteExpiredRows, deleteUnusedUploads } from './service';

export const cleanupPeriodicJobs: PeriodicJob[] = [
  { name: 'delete_expired_rows', schedule: '50 * * * *', run: deleteExpiredRows },
  { name: 'delete_unused_uploads', schedule: '0 5 * * *', run: deleteUnusedUploads },
];
