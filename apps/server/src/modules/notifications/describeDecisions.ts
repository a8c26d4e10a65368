import type { ReportTargetType } from '@townlane/contract';

import type { ClaimSubject, Description, HideSubject, ReportSubject } from './subjects';

const CONTENT_NOUNS: Record<ReportTargetType, string> = {
  review: 'review',
  review_reply: 'reply',
  listing: 'listing',
  story: 'story',
  business: 'business',
  campaign: 'campaign',
  event: 'event',
  quote_request: 'quote request',
  offer_note: 'offer note',
  message: 'message',
  user: 'account',
};

export function describeHide(subject: HideSubject): Description {
  const { targetType, targetId, businessId } = subject;
  const paths: Record<ReportTargetType, string> = {
    review: `/businesses/${businessId}/reviews`,
    review_reply: `/businesses/${businessId}/reviews`,
    listing: `/listings/${targetId}`,
    story: `/businesses/${businessId}/stories`,
    business: `/businesses/${targetId}`,
    campaign: `/campaigns/${targetId}`,
    event: `/events/${targetId}`,
    quote_request: `/quote-requests/${targetId}`,
    offer_note: `/businesses/${businessId}/quote-requests/${subject.requestId}`,
    message: `/conversations/${subject.conversationId}`,
    user: '/profile',
  };
  return {
    title: `A moderator hid your ${CONTENT_NOUNS[targetType]}`,
    body: subject.reason,
    path: paths[targetType],
  };
}

export function describeReport({ outcome, targetType }: ReportSubject): Description {
  const content = `the ${CONTENT_NOUNS[targetType]} you reported`;
  return {
    title: 'We reviewed your report',
    body:
      outcome === 'hidden'
        ? `We took down ${content}. Thanks for telling us.`
        : `We found that ${content} doesn’t break our rules.`,
    path: '/notifications',
  };
}

export function describeClaim({
  businessId,
  businessName,
  rejectionReason,
}: ClaimSubject): Description {
  return {
    title: `Your claim for ${businessName} ${rejectionReason ? 'wasn’t' : 'was'} approved`,
    body: rejectionReason ?? 'You can now edit its profile and answer quote requests.',
    path: `/businesses/${businessId}`,
  };
}
