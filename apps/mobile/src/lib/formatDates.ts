import { getSupportedTimeZone } from '@townlane/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { LOCALE } from './locale';

const DATE_STYLES = {
  /** Jan 15 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Fri, Jan 15 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan 15, 2027 */
  fullDate: { year: 'numeric', month: 'short', day: 'numeric' },
  /** January 2027 */
  monthYear: { year: 'numeric', month: 'long' },
  month: { month: 'short' },
  day: { day: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  /** 9:30 AM */
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Constructing a DateTimeFormat is slow on Hermes.
const formatCache = new Map<string, Intl.DateTimeFormat>();

/** Formats an instant in `timeZone`, by default the device's. */
export function formatTimestamp(
  timestamp: string | Date,
  style: DateStyle,
  timeZone?: string,
): string {
  const cacheKey = `${style}:${timeZone}`;
  let format = formatCache.get(cacheKey);
  if (!format) {
    format = new Intl.DateTimeFormat(LOCALE, {
      ...DATE_STYLES[style],
      timeZone: timeZone && getSupportedTimeZone(timeZone),
    });
    formatCache.set(cacheKey, format);
  }
  return format.format(new Date(timestamp));
}

/** Formats a `YYYY-MM-DD` date, which has no time zone. */
export function formatDate(date: string, style: DateStyle = 'monthDay'): string {
  return formatTimestamp(`${date}T00:00:00Z`, style, 'UTC');
}

/** Formats an `HH:mm` wall-clock time. */
export function formatTimeOfDay(time: string): string {
  return formatTimestamp(`2000-01-01T${time}:00Z`, 'time', 'UTC');
}

/** "just now", "12 min ago", "2 h ago", "3 d ago", and the date after a week. */
export function formatTimeAgo(timestamp: string, now: Date = new Date()): string {
  const minutes = differenceInMinutes(now, timestamp);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);

  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  if (days < 1) return `${hours} h ago`;
  if (days < 7) return `${days} d ago`;
  return formatTimestamp(timestamp, days < 300 ? 'monthDay' : 'fullDate');
}
