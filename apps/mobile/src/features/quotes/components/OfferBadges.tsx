import {
  getOfferStatus,
  isOfferLapsed,
  type ComparedOffer,
  type OfferHighlight,
  type QuoteRequest,
} from '@townlane/contract';
import type { ReactNode } from 'react';

import { formatDate } from '@/lib';
import { Badge, Text, type BadgeProps } from '@/ui';

const HIGHLIGHT_BADGES: Record<OfferHighlight, BadgeProps> = {
  lowest_price: { label: 'Lowest price', tone: 'success' },
  top_rated: { label: 'Top rated', tone: 'warning' },
  fastest: { label: 'Fastest', tone: 'highlight' },
};

interface OfferBadgesProps {
  request: QuoteRequest;
  offer: ComparedOffer;
  now: Date;
}

/** A live offer's highlights and validity, or what became of the offer. */
export function OfferBadges({ request, offer, now }: OfferBadgesProps): ReactNode {
  const status = getOfferStatus(request, offer, now);
  const validUntil = formatDate(offer.validUntil);

  if (status === 'accepted') {
    return (
      <>
        <Badge label="Accepted" tone="success" icon="checkmark-circle" />
        {offer.business.isAvailable ? null : <Badge label="No longer available" />}
      </>
    );
  }
  if (status === 'rejected') return <Badge label="Not chosen" />;
  if (isOfferLapsed(request, offer, now)) {
    return <Badge label={`Was valid until ${validUntil}`} tone="error" />;
  }
  return (
    <>
      {offer.highlights.map((highlight) => (
        <Badge key={highlight} {...HIGHLIGHT_BADGES[highlight]} />
      ))}
      <Text variant="caption" color="secondary">
        Valid until {validUntil}
      </Text>
    </>
  );
}
