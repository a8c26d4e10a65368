import type { Conversation, ConversationBusiness } from '@townlane/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { formatTimestamp } from '@/lib';

/** The business that a customer is talking to. */
export function getPeerBusiness({ role, business }: Conversation): ConversationBusiness | null {
  return role === 'customer' ? business : null;
}

/** The business for which an owner is answering. */
export function getOwnBusiness({ role, business }: Conversation): ConversationBusiness | null {
  return role === 'provider' ? business : null;
}

export function getPeerName(conversation: Conversation): string {
  return getPeerBusiness(conversation)?.name ?? conversation.peer?.displayName ?? 'Deleted user';
}

/** "Today", "Yesterday", the weekday within a week, and then the date. */
export function formatMessageDay(timestamp: string, now: Date): string {
  const daysAgo = differenceInCalendarDays(now, timestamp);
  if (daysAgo <= 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo < 7) return formatTimestamp(timestamp, 'weekday');
  return formatTimestamp(timestamp, isSameYear(now, timestamp) ? 'monthDay' : 'fullDate');
}

/** The time for today, and otherwise the day. */
export function formatActivityTime(timestamp: string, now: Date): string {
  const isToday = differenceInCalendarDays(now, timestamp) <= 0;
  return isToday ? formatTimestamp(timestamp, 'time') : formatMessageDay(timestamp, now);
}
