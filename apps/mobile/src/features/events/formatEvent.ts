import { getPeriodDurationMs, getPeriodStatus, type CityEvent } from '@townlane/contract';
import { millisecondsInDay } from 'date-fns/constants';

import { formatDayAndTime, formatRelativeDay, formatTimeZoneNote } from '@/features/promotions';
import { formatTimestamp } from '@/lib';
import type { BadgeProps } from '@/ui';

export function isEventUpcoming(event: CityEvent, now: Date): boolean {
  return event.cancelledAt === null && getPeriodStatus(event, now) !== 'ended';
}

export function isEventInProgress(event: CityEvent, now: Date): boolean {
  return event.cancelledAt === null && getPeriodStatus(event, now) === 'running';
}

export function getEventStatusBadge(event: CityEvent, now: Date): BadgeProps | null {
  if (event.hiddenReason !== null) return { label: 'Hidden', tone: 'error' };
  if (event.cancelledAt) return { label: 'Cancelled', tone: 'error' };
  return getPeriodStatus(event, now) === 'ended' ? { label: 'Ended' } : null;
}

/** "Tomorrow · 7:00 PM", or "Until Sunday · 6:00 PM" for an event in progress. */
export function formatEventTiming(event: CityEvent, now: Date): string {
  const isInProgress = isEventInProgress(event, now);
  const timestamp = isInProgress ? event.endsAt : event.startsAt;
  const day = formatRelativeDay(timestamp, event.timeZone, now);
  const dayLabel = isInProgress ? `Until ${day}` : day.charAt(0).toUpperCase() + day.slice(1);
  return `${dayLabel} · ${formatTimestamp(timestamp, 'time', event.timeZone)}`;
}

/** The two lines of the detail screen. */
export function formatEventSchedule(event: CityEvent): { title: string; detail: string } {
  const { startsAt, endsAt, timeZone } = event;
  const note = formatTimeZoneNote(startsAt, timeZone);
  if (getPeriodDurationMs(event) >= millisecondsInDay) {
    return {
      title: formatDayAndTime(startsAt, timeZone),
      detail: `Until ${formatDayAndTime(endsAt, timeZone)}${note}`,
    };
  }

  const startTime = formatTimestamp(startsAt, 'time', timeZone);
  const endTime = formatTimestamp(endsAt, 'time', timeZone);
  return {
    title: formatTimestamp(startsAt, 'weekdayMonthDay', timeZone),
    detail: `${startTime} – ${endTime}${note}`,
  };
}
