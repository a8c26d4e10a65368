import { replyTimeJob } from '../modules/chat';
import { cleanupPeriodicJobs } from '../modules/cleanup';
import { dashboardPeriodicJobs } from '../modules/dashboard';
import {
  notificationJobHandlers,
  notificationPeriodicJobs,
  pushUnreadMessagesJob,
} from '../modules/notifications';
import { purgeAccountsJob } from '../modules/privacy';
import { checkSavedSearchesJob } from '../modules/savedSearches';
import { storyPeriodicJobs } from '../modules/stories';
import { pruneSearchWordsJob } from '../modules/textSearch';
import { uploadJobHandlers } from '../modules/uploads';
import type { JobHandlers, PeriodicJob, PollingJob } from './types';

// prettier-ignore
export const JOB_HANDLERS: JobHandlers = {
  ...notificationJobHandlers,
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
  ...notificationPeriodicJobs,
  checkSavedSearchesJob,
];

export const POLLING_JOBS: PollingJob[] = [pushUnreadMessagesJob];
