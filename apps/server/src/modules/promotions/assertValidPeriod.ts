import { END_BEFORE_START_MESSAGE, getPeriodDurationMs, type Period } from '@townlane/contract';

import { createFieldError } from '../../ApiError';

export function assertValidPeriod(period: Period): void {
  if (getPeriodDurationMs(period) <= 0) throw createFieldError('endsAt', END_BEFORE_START_MESSAGE);
}
