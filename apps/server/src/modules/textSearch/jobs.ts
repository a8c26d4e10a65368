import type { PeriodicJob } from '../../jobs/types';
import { pruneSearchWords } from './dictionary';

export const pruneSearchWordsJob: PeriodicJob = {
  name: 'prune_search_words',
  schedule: '40 4 * * *',
  run: (context) => pruneSearchWords(context.db),
};
