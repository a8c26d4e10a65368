import {
  MINUTES_PER_DAY,
  WEEKDAYS,
  type OpeningInterval,
  type OpenStatus,
  type Weekday,
} from '@townlane/contract';

import { formatDate, formatTimeOfDay } from '@/lib';
import type { ColorName } from '@/theme';

const CLOSING_SOON_MINUTES = 30;

interface OpenStatusText {
  label: string;
  detail: string;
  color: ColorName;
}

export function formatWeekday(weekday: Weekday, style: 'weekday' | 'shortWeekday'): string {
  // January 1, 2024 was a Monday.
  return formatDate(`2024-01-0${WEEKDAYS.indexOf(weekday) + 1}`, style);
}

/** "6 PM" or "6:30 PM" on a 12-hour clock, and "18:00" on a 24-hour one. */
function formatShortTime(time: string): string {
  if (time === '00:00' || time === '24:00') return 'midnight';
  return formatTimeOfDay(time).replace(/:00(?=\s*[ap]\.?m)/i, '');
}

export function isAllDay({ open, close }: OpeningInterval): boolean {
  return open === '00:00' && close === '24:00';
}

/** One line for each interval of a day. */
export function formatDayHours(intervals: OpeningInterval[]): string {
  if (intervals.length === 0) return 'Closed';
  if (intervals.some(isAllDay)) return 'Open 24 hours';
  return [...intervals]
    .sort((first, second) => first.open.localeCompare(second.open))
    .map(({ open, close }) => `${formatShortTime(open)} – ${formatShortTime(close)}`)
    .join('\n');
}

export function describeOpenStatus(status: OpenStatus): OpenStatusText {
  switch (status.state) {
    case 'alwaysOpen':
      return { label: 'Open', detail: '24 hours', color: 'success' };
    case 'alwaysClosed':
      return { label: 'Closed', detail: 'for now', color: 'error' };
    case 'open': {
      const { time, minutesFromNow } = status.transition;
      if (minutesFromNow <= CLOSING_SOON_MINUTES) {
        return { label: 'Closes soon', detail: `at ${formatShortTime(time)}`, color: 'warning' };
      }
      const detail =
        minutesFromNow >= MINUTES_PER_DAY ? '24 hours' : `until ${formatShortTime(time)}`;
      return { label: 'Open', detail, color: 'success' };
    }
    case 'closed': {
      const { time, weekday, dayOffset } = status.transition;
      const day = dayOffset === 0 ? '' : ` ${formatWeekday(weekday, 'shortWeekday')}`;
      return { label: 'Closed', detail: `opens ${formatShortTime(time)}${day}`, color: 'error' };
    }
  }
}
