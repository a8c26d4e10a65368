import {
  formatMinuteOfDay,
  parseMinuteOfDay,
  WEEKDAYS,
  type OpeningInterval,
  type Weekday,
  type WeeklyHours,
} from '@townlane/contract';

import type { Option } from '@/ui';

const BREAK_MINUTES = 60;
const ADDED_INTERVAL_MINUTES = 180;

export const ALL_DAY: OpeningInterval = { open: '00:00', close: '24:00' };
export const WORKING_DAY: OpeningInterval = { open: '09:00', close: '17:00' };

const CLOSED_WEEK: WeeklyHours = { mon: [], tue: [], wed: [], thu: [], fri: [], sat: [], sun: [] };

export function replaceDays(
  hours: WeeklyHours,
  weekdays: readonly Weekday[],
  intervals: OpeningInterval[],
): WeeklyHours {
  return { ...hours, ...Object.fromEntries(weekdays.map((weekday) => [weekday, intervals])) };
}

export const HOURS_PRESETS: Option<WeeklyHours | null>[] = [
  { label: 'Weekdays', value: replaceDays(CLOSED_WEEK, WEEKDAYS.slice(0, 5), [WORKING_DAY]) },
  { label: 'Every day', value: replaceDays(CLOSED_WEEK, WEEKDAYS, [WORKING_DAY]) },
  { label: 'Always open', value: replaceDays(CLOSED_WEEK, WEEKDAYS, [ALL_DAY]) },
  { label: 'No set hours', value: null },
];

/** Adds an interval that opens an hour after the last one closes. */
export function appendInterval(intervals: OpeningInterval[]): OpeningInterval[] {
  const openMinute = parseMinuteOfDay((intervals.at(-1) ?? WORKING_DAY).close) + BREAK_MINUTES;
  const open = formatMinuteOfDay(openMinute);
  return [...intervals, { open, close: formatMinuteOfDay(openMinute + ADDED_INTERVAL_MINUTES) }];
}

function serializeHours(hours: WeeklyHours | null): string {
  return JSON.stringify(hours, [...WEEKDAYS, 'open', 'close']);
}

/** Ignores the order of keys, which the server does not preserve. */
export function areHoursEqual(first: WeeklyHours | null, second: WeeklyHours | null): boolean {
  return serializeHours(first) === serializeHours(second);
}
