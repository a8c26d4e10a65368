import { addDaysToDate } from '@townlane/contract';

const SUNDAY = 0;
const SATURDAY = 6;

export type DateFilter = { kind: 'any' | 'today' | 'weekend' } | { kind: 'date'; date: string };

/** Inclusive `YYYY-MM-DD` bounds. */
export interface DateRange {
  from?: string;
  to?: string;
}

/** Saturday and Sunday, or what is left of them. */
function getWeekendRange(today: string): DateRange {
  const weekday = new Date(`${today}T00:00:00Z`).getUTCDay();
  if (weekday === SUNDAY) return { from: today, to: today };

  const saturday = addDaysToDate(today, SATURDAY - weekday);
  return { from: saturday, to: addDaysToDate(saturday, 1) };
}

/** `today` is the date in the city's time zone. */
export function getDateRange(filter: DateFilter, today: string): DateRange {
  switch (filter.kind) {
    case 'any':
      return {};
    case 'today':
      return { from: today, to: today };
    case 'weekend':
      return getWeekendRange(today);
    case 'date':
      return { from: filter.date, to: filter.date };
  }
}
