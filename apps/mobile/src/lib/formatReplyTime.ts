import { formatCount } from './formatNumbers';

export function formatReplyTime(seconds: number): string {
  const minutes = Math.max(5, Math.round(seconds / 300) * 5);
  const hours = Math.round(minutes / 60);
  if (minutes < 60) return `Replies in about ${minutes} min`;
  if (hours < 24) return `Replies in about ${formatCount(hours, 'hour')}`;
  return `Replies in about ${formatCount(Math.round(hours / 24), 'day')}`;
}
