import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

import { getSupportedTimeZone } from './timeZones';

/** A date whose getters read the wall clock of `timeZone`. */
export function createZonedDate(instant: Date | string, timeZone: string): Date {
  return new TZDate(new Date(instant), getSupportedTimeZone(timeZone));
}

/** The `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date | string, timeZone: string): string {
  return lightFormat(createZonedDate(instant, timeZone), 'yyyy-MM-dd');
}

/** The `HH:mm` wall-clock time of `instant` in `timeZone`. */
export function getLocalTime(instant: Date | string, timeZone: string): string {
  return lightFormat(createZonedDate(instant, timeZone), 'HH:mm');
}

/** The instant at which the clocks in `timeZone` show `date` and `time`. */
export function parseLocalDateTime(date: string, time: string, timeZone: string): Date {
  const wallClock = new Date(`${date}T${time}:00Z`);
  const zonedDate = new TZDate(
    wallClock.getUTCFullYear(),
    wallClock.getUTCMonth(),
    wallClock.getUTCDate(),
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
    getSupportedTimeZone(timeZone),
  );
  return new Date(zonedDate.getTime());
}

/** The `YYYY-MM-DD` date that is `dayCount` days after `date`. */
export function addDaysToDate(date: string, dayCount: number): string {
  const midnight = new Date(`${date}T00:00:00Z`);
  midnight.setUTCDate(midnight.getUTCDate() + dayCount);
  return midnight.toISOString().slice(0, 10);
}
