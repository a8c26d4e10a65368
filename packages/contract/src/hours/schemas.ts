import { z } from 'zod';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const MINUTES_PER_DAY = 1440;
export const MAX_INTERVALS_PER_DAY = 4;

const TIME_MESSAGE = 'Enter a time like 09:00.';

/** A `close` before `open` runs past midnight, and 00:00 to 24:00 is all day. */
export interface OpeningInterval {
  open: string;
  close: string;
}

/** Minutes from `start` up to, but not including, `end`. */
export interface MinuteRange {
  start: number;
  end: number;
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The minutes that `interval` covers, counted from the midnight before it opens. */
export function getIntervalRange(interval: OpeningInterval): MinuteRange {
  const start = parseMinuteOfDay(interval.open);
  const end = parseMinuteOfDay(interval.close);
  return { start, end: end < start ? end + MINUTES_PER_DAY : end };
}

function hasOverlap(intervals: OpeningInterval[]): boolean {
  const ranges = intervals.map(getIntervalRange);
  return ranges.some((range, index) =>
    ranges.slice(index + 1).some((other) => range.start < other.end && other.start < range.end),
  );
}

const openingIntervalSchema = z
  .object({
    open: z.string(TIME_MESSAGE).regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_MESSAGE),
    close: z.string(TIME_MESSAGE).regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, TIME_MESSAGE),
  })
  .refine(({ open, close }) => open !== close, 'Choose different opening and closing times.');

export const dayHoursSchema = z
  .array(openingIntervalSchema)
  .max(MAX_INTERVALS_PER_DAY, {
    error: `Add at most ${MAX_INTERVALS_PER_DAY} sets of hours a day.`,
    abort: true,
  })
  .refine((intervals) => !hasOverlap(intervals), 'These hours overlap.')
  .default([]);

/** Wall-clock hours in the city's time zone. An empty or omitted day is closed. */
export const weeklyHoursSchema = z
  .strictObject({
    mon: dayHoursSchema,
    tue: dayHoursSchema,
    wed: dayHoursSchema,
    thu: dayHoursSchema,
    fri: dayHoursSchema,
    sat: dayHoursSchema,
    sun: dayHoursSchema,
  })
  .meta({ id: 'WeeklyHours' });
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;
