import {
  getIntervalRange,
  MINUTES_PER_DAY,
  WEEKDAYS,
  type MinuteRange,
  type WeeklyHours,
} from './schemas';

export const MINUTES_PER_WEEK = MINUTES_PER_DAY * WEEKDAYS.length;

/** Moves the part of `range` that runs past Sunday midnight to the start of the week. */
function wrapRange(range: MinuteRange): MinuteRange[] {
  if (range.end <= MINUTES_PER_WEEK) return [range];
  return [
    { start: range.start, end: MINUTES_PER_WEEK },
    { start: 0, end: range.end - MINUTES_PER_WEEK },
  ];
}

/** The open minutes of the week, counted from Monday 00:00, as sorted ranges that never touch. */
export function listWeekRanges(hours: WeeklyHours): MinuteRange[] {
  const ranges = WEEKDAYS.flatMap((weekday, dayIndex) => {
    const dayStart = dayIndex * MINUTES_PER_DAY;
    return hours[weekday]
      .map(getIntervalRange)
      .flatMap(({ start, end }) => wrapRange({ start: dayStart + start, end: dayStart + end }));
  });
  ranges.sort((first, second) => first.start - second.start);

  const mergedRanges: MinuteRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}
