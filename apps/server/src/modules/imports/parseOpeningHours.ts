import { isDeepStrictEqual } from 'node:util';

import type { MinuteRange, WeeklyHours } from '@townlane/contract';
import { addWeeks, differenceInMinutes } from 'date-fns';
import OpeningHours from 'opening_hours';

import { createWeeklyHours } from './createWeeklyHours';

// The limit of an OSM tag value.
const MAX_VALUE_LENGTH = 255;
const MAX_CACHED_VALUE_COUNT = 5_000;

// The library works in the process's time zone. No zone changed its offset in this week.
const WEEK_START = new Date(2024, 0, 8);
const WEEK_END = addWeeks(WEEK_START, 1);

const HOLIDAY_PATTERN = /\bPH\b/g;
const HOLIDAY_SUBSTITUTES = ['Mo-Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

// These concern spelling. After any other warning, the library's reading may not be the author's.
const HARMLESS_WARNING_TYPES = new Set([
  'additional_rule_which_evaluates_to_closed',
  'hour_min_separator',
  'no_colon_after',
  'nothing_useful',
  'separator_for_readability',
  'word_error_correction',
]);

const hoursByValue = new Map<string, WeeklyHours | null>();

/** The open minutes from Monday 00:00, or null unless they are certain and the same every week. */
function evaluateWeek(value: string): MinuteRange[] | null {
  try {
    // null selects a default location. Without any, "sunset" would pass as a fixed time.
    const rules = new OpeningHours(value, null);
    const warnings = rules.getStructuredWarnings();
    if (!warnings.every(({ type }) => HARMLESS_WARNING_TYPES.has(type))) return null;
    if (!rules.isWeekStable()) return null;

    const intervals = rules.getOpenIntervals(WEEK_START, WEEK_END);
    if (intervals.some(([, , isUnknown, comment]) => isUnknown || comment)) return null;
    return intervals.map(([start, end]) => ({
      start: differenceInMinutes(start, WEEK_START),
      end: differenceInMinutes(end, WEEK_START),
    }));
  } catch {
    // The library throws on invalid syntax.
    return null;
  }
}

/** A rule for public holidays fits a weekly table only if it changes nothing on any weekday. */
function convertValue(value: string): WeeklyHours | null {
  const [firstVariant = value, ...otherVariants] = new Set(
    HOLIDAY_SUBSTITUTES.map((weekdays) => value.replace(HOLIDAY_PATTERN, weekdays)),
  );
  const ranges = evaluateWeek(firstVariant);
  if (!ranges || ranges.length === 0) return null;

  const isSameOnHolidays = otherVariants.every((variant) =>
    isDeepStrictEqual(evaluateWeek(variant), ranges),
  );
  return isSameOnHolidays ? createWeeklyHours(ranges) : null;
}

/** Reads an OSM `opening_hours` value. Returns null unless a weekly table holds it exactly. */
export function parseOpeningHours(value: string): WeeklyHours | null {
  if (value === '' || value.length > MAX_VALUE_LENGTH) return null;

  const cachedHours = hoursByValue.get(value);
  if (cachedHours !== undefined) return cachedHours;

  const hours = convertValue(value);
  if (hoursByValue.size === MAX_CACHED_VALUE_COUNT) hoursByValue.clear();
  hoursByValue.set(value, hours);
  return hours;
}
