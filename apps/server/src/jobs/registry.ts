import { replyTimeJob } from '../modules/chat';
import { cleanupPeriodicJobs } from '../modules/cleanup';
import { dashboardPeriodicJobs } from '../modules/dashboard';
import { purgeAccountsJob } from '../modules/privacy';
import { storyPeriodicJobs } from '../modules/stories';
import { pruneSearchWordsJob } from '../modules/textSearch';
import { uploadJobHandlers } from '../modules/uploads';
import type { JobHandlers, PeriodicJob } from './types';

// prettier-ignore
export const JOB_HANDLERS: JobHandlers = {
  ...uploadJobHandlers,
};

// prettier-ignore
export const PERIODIC_JOBS: PeriodicJob[] = [
  replyTimeJob,
  ...dashboardPeriodicJobs,
  ...storyPeriodicJobs,
  pruneSearchWordsJob,
  purgeAccountsJob,
  ...cleanupPeriodicJobs,
];
