import { getISODay } from 'date-fns/getISODay';

import { createZonedDate } from '../common';
import { MINUTES_PER_DAY, WEEKDAYS, type Weekday, type WeeklyHours } from './schemas';
import { listWeekRanges, MINUTES_PER_WEEK } from './weekRanges';

/** The next time at which a business opens or closes, on the city's wall clock. */
interface HoursTransition {
  weekday: Weekday;
  time: string;
  /** Calendar days from today: 0 is today and 1 is tomorrow. */
  dayOffset: number;
  minutesFromNow: number;
}

export type OpenStatus =
  | { state: 'alwaysOpen' | 'alwaysClosed' }
  | { state: 'open' | 'closed'; transition: HoursTransition };

/** The wall-clock minutes since Monday 00:00 in `timeZone`. */
export function getMinuteOfWeek(instant: Date, timeZone: string): number {
  const localDate = createZonedDate(instant, timeZone);
  const dayIndex = getISODay(localDate) - 1;
  return dayIndex * MINUTES_PER_DAY + localDate.getHours() * 60 + localDate.getMinutes();
}

export function getWeekday(minuteOfWeek: number): Weekday {
  return WEEKDAYS[Math.floor(minuteOfWeek / MINUTES_PER_DAY) % WEEKDAYS.length] ?? 'mon';
}

/** The `HH:mm` time of day that is `minute` minutes after a midnight. */
export function formatMinuteOfDay(minute: number): string {
  const hours = Math.floor((minute % MINUTES_PER_DAY) / 60);
  return `${String(hours).padStart(2, '0')}:${String(minute % 60).padStart(2, '0')}`;
}

function createTransition(currentMinute: number, targetMinute: number): HoursTransition {
  return {
    weekday: getWeekday(targetMinute),
    time: formatMinuteOfDay(targetMinute),
    dayOffset:
      Math.floor(targetMinute / MINUTES_PER_DAY) - Math.floor(currentMinute / MINUTES_PER_DAY),
    minutesFromNow: targetMinute - currentMinute,
  };
}

export function getOpenStatus(hours: WeeklyHours, timeZone: string, now: Date): OpenStatus {
  const ranges = listWeekRanges(hours);
  const [firstRange] = ranges;
  if (!firstRange) return { state: 'alwaysClosed' };
  if (firstRange.end - firstRange.start === MINUTES_PER_WEEK) return { state: 'alwaysOpen' };

  const minute = getMinuteOfWeek(now, timeZone);
  const range = ranges.find(({ end }) => minute < end);
  if (!range || minute < range.start) {
    const openingMinute = range?.start ?? MINUTES_PER_WEEK + firstRange.start;
    return { state: 'closed', transition: createTransition(minute, openingMinute) };
  }

  const continuesOnMonday = range.end === MINUTES_PER_WEEK && firstRange.start === 0;
  const closingMinute = continuesOnMonday ? MINUTES_PER_WEEK + firstRange.end : range.end;
  return { state: 'open', transition: createTransition(minute, closingMinute) };
}
