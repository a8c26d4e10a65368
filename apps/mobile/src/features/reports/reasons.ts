import type { ReportTargetType } from '@townlane/contract';

const SPAM = 'Spam';
const SCAM = 'Scam or fraud';
const OFFENSIVE = 'Offensive or explicit';
const HARASSMENT = 'Harassment or hate';
const MISLEADING = 'Wrong or misleading';
const PRIVATE_DETAILS = 'Shares private details';
const ILLEGAL = 'Illegal or dangerous';
export const OTHER_REASON = 'Something else';

export const REPORT_REASONS: Record<ReportTargetType, string[]> = {
  review: ['Fake or paid review', HARASSMENT, PRIVATE_DETAILS, SPAM],
  review_reply: [HARASSMENT, PRIVATE_DETAILS, OFFENSIVE, SPAM],
  listing: [SCAM, MISLEADING, ILLEGAL, OFFENSIVE, SPAM],
  story: [OFFENSIVE, MISLEADING, SCAM, SPAM],
  business: ['Closed or doesn’t exist', MISLEADING, 'Impersonation', SCAM, OFFENSIVE],
  campaign: ['Offer isn’t honored', MISLEADING, OFFENSIVE, SPAM],
  event: ['Isn’t taking place', MISLEADING, OFFENSIVE, SPAM],
  quote_request: [SPAM, SCAM, ILLEGAL, OFFENSIVE],
  offer_note: [SCAM, HARASSMENT, OFFENSIVE, SPAM],
  message: [HARASSMENT, SCAM, OFFENSIVE, SPAM],
  user: [HARASSMENT, SCAM, 'Impersonation', SPAM],
};
