import type { OpeningInterval, WeeklyHours } from '@townlane/contract';
import { z } from 'zod';

/** Reads text such as "11:30-14:30 17:00-22:00". */
function parseIntervals(text: string): OpeningInterval[] {
  return text
    .split(' ')
    .filter(Boolean)
    .map((interval) => ({ open: interval.slice(0, 5), close: interval.slice(6) }));
}

function createHours(weekday: string, saturday = '', sunday = '', monday = weekday): WeeklyHours {
  const intervals = parseIntervals(weekday);
  return {
    mon: parseIntervals(monday),
    tue: intervals,
    wed: intervals,
    thu: intervals,
    fri: intervals,
    sat: parseIntervals(saturday),
    sun: parseIntervals(sunday),
  };
}

export const SCHEDULES = {
  afterSchool: createHours('13:00-21:00', '09:00-15:00'),
  allDay: createHours('00:00-24:00', '00:00-24:00', '00:00-24:00'),
  cafe: createHours('06:30-18:00', '07:30-18:00', '08:00-16:00'),
  daycare: createHours('07:30-17:30'),
  dinner: createHours('17:00-22:00', '16:00-23:00', '16:00-21:00', ''),
  lateNight: createHours('16:00-02:00', '12:00-03:00', '12:00-24:00'),
  longDay: createHours('07:00-21:00', '08:00-20:00', '09:00-18:00'),
  morning: createHours('06:30-15:00', '07:00-15:00', '07:00-14:00'),
  office: createHours('09:00-17:00'),
  restaurant: createHours('11:00-22:00', '11:00-23:00', '12:00-21:00'),
  salon: createHours('10:00-20:00', '09:00-17:00', '', ''),
  shop: createHours('10:00-19:00', '10:00-18:00', '11:00-17:00'),
  splitService: createHours('11:30-14:30 17:00-22:00', '12:00-23:00', '12:00-21:00'),
  trade: createHours('07:00-18:00', '08:00-14:00'),
};

export const scheduleNameSchema = z.enum(Object.keys(SCHEDULES) as (keyof typeof SCHEDULES)[]);
