/** From `startsAt`, inclusive, to `endsAt`, exclusive. */
export interface Period {
  startsAt: string;
  endsAt: string;
}

export type PeriodStatus = 'scheduled' | 'running' | 'ended';

export const END_BEFORE_START_MESSAGE = 'The end must be later than the start.';

export function getPeriodStatus(period: Period, now: Date): PeriodStatus {
  if (now >= new Date(period.endsAt)) return 'ended';
  return now < new Date(period.startsAt) ? 'scheduled' : 'running';
}

export function getPeriodDurationMs(period: Period): number {
  return Date.parse(period.endsAt) - Date.parse(period.startsAt);
}
