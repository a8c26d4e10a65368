import {
  getOfferStatus,
  getQuoteRequestStatus,
  isOfferLapsed,
  type Conversation,
  type ConversationListing,
  type ConversationQuoteRequest,
  type OfferStatus,
  type QuoteRequestStatus,
} from '@townlane/contract';

import { formatCount, formatListingPrice, formatPrice, hrefs } from '@/lib';
import {
  getIllustrationName,
  LISTING_ILLUSTRATIONS,
  type BadgeProps,
  type IllustrationName,
} from '@/ui';

interface SubjectSummary {
  id: string;
  title: string;
  detail: string;
  illustration: IllustrationName;
  imageUrl?: string | null;
  badge?: BadgeProps;
  href?: string;
}

type SubjectStatus = ConversationListing['status'] | QuoteRequestStatus | OfferStatus;

const STATUS_BADGES: Record<SubjectStatus, BadgeProps> = {
  active: { label: 'Available', tone: 'success' },
  draft: { label: 'Draft' },
  closed: { label: 'Closed' },
  hidden: { label: 'Hidden', tone: 'warning' },
  expired: { label: 'Expired', tone: 'warning' },
  open: { label: 'Open', tone: 'success' },
  awarded: { label: 'Awarded' },
  cancelled: { label: 'Cancelled' },
  sent: { label: 'Offer sent', tone: 'primary' },
  withdrawn: { label: 'Withdrawn' },
  accepted: { label: 'Accepted', tone: 'success' },
  rejected: { label: 'Not chosen' },
};

function describeListing(listing: ConversationListing): SubjectSummary {
  return {
    id: listing.id,
    title: listing.title,
    detail: formatListingPrice(listing),
    illustration: LISTING_ILLUSTRATIONS[listing.kind],
    imageUrl: listing.photoUrl,
    badge: STATUS_BADGES[listing.status],
    href: hrefs.listing(listing.id),
  };
}

/** The offer's status if there is one, and otherwise the request's. */
function getQuoteStatus(request: ConversationQuoteRequest, now: Date): SubjectStatus {
  const { offer } = request;
  if (!offer) return getQuoteRequestStatus(request, now);
  return isOfferLapsed(request, offer, now) ? 'expired' : getOfferStatus(request, offer, now);
}

function describeQuoteRequest(
  request: ConversationQuoteRequest,
  { role, businessId }: Conversation,
  now: Date,
): SubjectSummary {
  const { id, title, offer, currency } = request;
  return {
    id,
    title,
    detail: offer
      ? `${formatPrice(offer.price, currency)} · ${formatCount(offer.durationDays, 'day')}`
      : request.categoryName,
    illustration: getIllustrationName(request.categoryIcon),
    badge: STATUS_BADGES[getQuoteStatus(request, now)],
    href:
      role === 'provider' && businessId
        ? hrefs.inboxRequest(businessId, id)
        : hrefs.quoteRequest(id),
  };
}

/** Returns null for a conversation about a business, which its header already names. */
export function describeSubject(conversation: Conversation, now: Date): SubjectSummary | null {
  const { id, subjectType, listing, quoteRequest } = conversation;
  if (subjectType === 'business') return null;
  if (listing) return describeListing(listing);
  if (quoteRequest) return describeQuoteRequest(quoteRequest, conversation, now);

  const isListing = subjectType === 'listing';
  return {
    id,
    title: 'No longer available',
    detail: isListing ? 'This listing was closed or removed.' : 'This request was removed.',
    illustration: isListing ? 'tag' : 'clipboard',
  };
}
