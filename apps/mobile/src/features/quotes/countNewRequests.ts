import type { QuoteSummary } from '@townlane/contract';

import { formatCappedInteger } from '@/lib';

export function countNewRequests(
  summary: QuoteSummary | undefined,
  businesses: { id: string }[],
): number {
  return (summary?.inboxes ?? [])
    .filter((inbox) => businesses.some((business) => business.id === inbox.businessId))
    .reduce((total, inbox) => total + inbox.newRequestCount, 0);
}

/** "New (4)", or "New" for a count of 0. */
export function appendCount(label: string, count: number): string {
  return count === 0 ? label : `${label} (${formatCappedInteger(count)})`;
}
