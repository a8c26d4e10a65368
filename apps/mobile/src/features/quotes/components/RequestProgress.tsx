import {
  getQuoteRequestStatus,
  QUOTE_REQUEST_TTL_DAYS,
  type CustomerQuoteRequest,
} from '@townlane/contract';
import type { ReactNode } from 'react';

import { HiddenNotice, Notice } from '@/ui';

import { HireCard } from './HireCard';
import { WaitingCard } from './WaitingCard';

const CLOSED_MESSAGES = {
  expired: `This request closed after ${QUOTE_REQUEST_TTL_DAYS} days. Repost it to get new offers.`,
  cancelled: 'You cancelled this request. Repost it to get new offers.',
  // An awarded request has no offer once the winner's account is purged.
  awarded: 'The business that you hired has left Townlane.',
};

interface RequestProgressProps {
  request: CustomerQuoteRequest;
  hasOffers: boolean;
  now: Date;
}

/** Tells the customer where a request stands. Renders nothing while they compare offers. */
export function RequestProgress({ request, hasOffers, now }: RequestProgressProps): ReactNode {
  const { acceptedOffer, hasReviewedWinner, hiddenReason } = request;
  const status = getQuoteRequestStatus(request, now);

  if (hiddenReason !== null) return <HiddenNotice reason={hiddenReason} />;
  if (acceptedOffer) {
    return <HireCard offer={acceptedOffer} hasReviewed={hasReviewedWinner} now={now} />;
  }
  if (status !== 'open') return <Notice tone="neutral" message={CLOSED_MESSAGES[status]} />;
  return hasOffers ? null : <WaitingCard request={request} />;
}
