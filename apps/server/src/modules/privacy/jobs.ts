import type { PeriodicJob } from '../../jobs/types';
import { purgeDueAccounts } from './purgeService';

export const purgeAccountsJob: PeriodicJob = {
  name: 'purge_accounts',
  schedule: '10 * * * *',
  run: purgeDueAccounts,
};
