import type { ReportTargetType } from '@townlane/contract';

export const TARGET_LABELS: Record<ReportTargetType, string> = {
  review: 'Review',
  review_reply: 'Reply',
  listing: 'Listing',
  story: 'Story',
  business: 'Business',
  campaign: 'Campaign',
  event: 'Event',
  quote_request: 'Quote request',
  offer_note: 'Offer note',
  message: 'Message',
  user: 'Account',
};

export function formatReportTitle(targetType: ReportTargetType): string {
  return `Report ${TARGET_LABELS[targetType].toLowerCase()}`;
}
