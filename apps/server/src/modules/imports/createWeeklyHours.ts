import {
  formatMinuteOfDay,
  MINUTES_PER_DAY,
  WEEKDAYS,
  weeklyHoursSchema,
  type MinuteRange,
  type OpeningInterval,
  type WeeklyHours,
} from '@townlane/contract';

function formatInterval({ start, end }: MinuteRange): OpeningInterval {
  const close = end === MINUTES_PER_DAY ? '24:00' : formatMinuteOfDay(end);
  return { open: formatMinuteOfDay(start), close };
}

/** The parts of `weekRanges` within one day, in minutes from its midnight. */
function listDayRanges(weekRanges: MinuteRange[], dayIndex: number): MinuteRange[] {
  const dayStart = dayIndex * MINUTES_PER_DAY;
  return weekRanges
    .map(({ start, end }) => ({
      start: Math.max(start - dayStart, 0),
      end: Math.min(end - dayStart, MINUTES_PER_DAY),
    }))
    .filter(({ start, end }) => start < end);
}

/** The inverse of `listWeekRanges`. Returns null when a day has too many intervals. */
export function createWeeklyHours(weekRanges: MinuteRange[]): WeeklyHours | null {
  const days = WEEKDAYS.map((_weekday, dayIndex) => listDayRanges(weekRanges, dayIndex));

  // 19:00–24:00 and the next day's 00:00–02:00 become 19:00–02:00.
  for (const [dayIndex, ranges] of days.entries()) {
    const nextRanges = days[(dayIndex + 1) % days.length] ?? [];
    const evening = ranges.at(-1);
    const [morning] = nextRanges;
    if (evening?.end === MINUTES_PER_DAY && morning?.start === 0 && morning.end < evening.start) {
      evening.end = morning.end;
      nextRanges.shift();
    }
  }

  const entries = days.map((ranges, dayIndex) => [WEEKDAYS[dayIndex], ranges.map(formatInterval)]);
  return weeklyHoursSchema.safeParse(Object.fromEntries(entries)).data ?? null;
}
