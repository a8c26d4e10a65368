import { MINUTES_PER_DAY, type MinuteRange, type WeeklyHours } from '@townlane/contract';
import { addMinutes, addWeeks, differenceInMinutes } from 'date-fns';
import OpeningHours from 'opening_hours';

import { createWeeklyHours } from './createWeeklyHours';

// The limit of an OSM tag value.
const MAX_VALUE_LENGTH = 255;
const MAX_CACHED_VALUE_COUNT = 5_000;

// The library works in the process's time zone. No zone changed its offset in this week.
const WEEK_START = new Date(2024, 0, 8);
const WEEK_END = addWeeks(WEEK_START, 1);

// Beside all weekdays, "public holidays" adds nothing, but the library would report varying weeks.
const EVERY_DAY_PATTERN = /\bMo-Su, ?PH\b|\bPH, ?Mo-Su\b/g;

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

function parseRules(value: string): OpeningHours {
  // null selects a default location. Without any, "sunset" would pass as a fixed time.
  return new OpeningHours(value, null);
}

/**
 * In "We 18:00-01:00; Th 19:00-02:00" the second rule replaces all of Thursday, so Wednesday ends
 * at midnight. The author may have meant a comma, which keeps the hour after midnight.
 */
function isTruncatedAtMidnight(value: string, ranges: MinuteRange[]): boolean {
  const midnights = ranges
    .filter(({ end }) => end % MINUTES_PER_DAY === 0)
    .map(({ end }) => addMinutes(WEEK_START, end));
  if (midnights.length === 0 || !value.includes(';')) return false;

  const additiveRules = parseRules(value.replace(/;\s*$/, '').replaceAll(';', ','));
  return midnights.some((midnight) => additiveRules.getState(midnight));
}

function convertValue(value: string): WeeklyHours | null {
  const rules = parseRules(value);
  if (!rules.isWeekStable()) return null;

  const intervals = rules.getOpenIntervals(WEEK_START, WEEK_END);
  if (intervals.length === 0) return null;
  if (intervals.some(([, , isUnknown, comment]) => isUnknown || comment)) return null;
  if (rules.getStructuredWarnings().some(({ type }) => !HARMLESS_WARNING_TYPES.has(type))) {
    return null;
  }

  const ranges = intervals.map(([start, end]) => ({
    start: differenceInMinutes(start, WEEK_START),
    end: differenceInMinutes(end, WEEK_START),
  }));
  return isTruncatedAtMidnight(value, ranges) ? null : createWeeklyHours(ranges);
}

/** Reads an OSM `opening_hours` value. Returns null unless a weekly table holds it exactly. */
export function parseOpeningHours(value: string): WeeklyHours | null {
  if (value === '' || value.length > MAX_VALUE_LENGTH) return null;

  const cachedHours = hoursByValue.get(value);
  if (cachedHours !== undefined) return cachedHours;

  let hours: WeeklyHours | null;
  try {
    hours = convertValue(value.replace(EVERY_DAY_PATTERN, 'Mo-Su'));
  } catch {
    // The library throws on an invalid value, while parsing or evaluating it.
    hours = null;
  }
  if (hoursByValue.size === MAX_CACHED_VALUE_COUNT) hoursByValue.clear();
  hoursByValue.set(value, hours);
  return hours;
}
