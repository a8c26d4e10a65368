import type { ReportTargetType } from '@townlane/contract';

export const TARGET_LABELS: Record<ReportTargetType, string> = {
  review: 'Review',
  listing: 'Listing',
  story: 'Story',
  business: 'Business',
  campaign: 'Campaign',
  event: 'Event',
  quote_request: 'Quote request',
  message: 'Message',
  user: 'Account',
};

export function formatReportTitle(targetType: ReportTargetType): string {
  return `Report ${TARGET_LABELS[targetType].toLowerCase()}`;
}
