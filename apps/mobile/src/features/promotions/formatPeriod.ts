import { addDaysToDate, getLocalDate } from '@townlane/contract';

import { formatDate, formatTimestamp } from '@/lib';

/** "today", "tomorrow", a weekday within the next six days, or else the date. */
export function formatRelativeDay(instant: string | Date, timeZone: string, now: Date): string {
  const date = getLocalDate(instant, timeZone);
  const today = getLocalDate(now, timeZone);
  if (date === today) return 'today';
  if (date === addDaysToDate(today, 1)) return 'tomorrow';
  if (date > today && date < addDaysToDate(today, 7)) return formatDate(date, 'weekday');

  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isThisYear ? 'monthDay' : 'fullDate');
}

/** "Fri, Jan 15, 9:30 AM" */
export function formatDayAndTime(timestamp: string, timeZone: string): string {
  const day = formatTimestamp(timestamp, 'weekdayMonthDay', timeZone);
  return `${day}, ${formatTimestamp(timestamp, 'time', timeZone)}`;
}

/** " (local time)" when the device's clock differs from the city's, or else nothing. */
export function formatTimeZoneNote(timestamp: string, timeZone: string): string {
  const isDeviceTime =
    formatTimestamp(timestamp, 'time') === formatTimestamp(timestamp, 'time', timeZone);
  return isDeviceTime ? '' : ' (local time)';
}
