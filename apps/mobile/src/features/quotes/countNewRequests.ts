import type { QuoteSummary } from '@townlane/contract';

export function countNewRequests(
  summary: QuoteSummary | undefined,
  businesses: { id: string }[],
): number {
  return (summary?.inboxes ?? [])
    .filter((inbox) => businesses.some((business) => business.id === inbox.businessId))
    .reduce((total, inbox) => total + inbox.newRequestCount, 0);
}
