import { MAX_BADGE_COUNT, type ListingKind } from '@townlane/contract';

import { describeClaim, describeHide, describeReport } from './describeDecisions';
import type {
  Description,
  EventSubject,
  OfferSubject,
  QuoteRequestSubject,
  ReviewSubject,
  SavedSearchSubject,
  Subject,
} from './subjects';

const SEARCH_NAMES: Record<ListingKind | 'all', string> = {
  all: 'your saved search',
  realestate: 'your real estate search',
  car: 'your car search',
  product: 'your product search',
  service: 'your service search',
  job: 'your job search',
};

function getInboxPath({ businessId, requestId }: QuoteRequestSubject | OfferSubject): string {
  return `/businesses/${businessId}/quote-requests/${requestId}`;
}

function describeRejectedOffer(offer: OfferSubject): Description {
  const titles = {
    awarded: `${offer.customerName} chose another offer`,
    cancelled: `${offer.customerName} cancelled their request`,
    open: `${offer.customerName}’s request expired without a hire`,
  };
  return { title: titles[offer.requestStatus], body: offer.title, path: getInboxPath(offer) };
}

function describeReview(review: ReviewSubject): Description {
  const { businessName, authorName, stars } = review;
  const path = `/businesses/${review.businessId}/reviews`;
  if (review.type === 'review_replied') {
    return { title: `${businessName} replied to your review`, body: review.replyText ?? '', path };
  }
  const rating = stars === 1 ? '1 star' : `${stars} stars`;
  return { title: `${authorName} gave ${businessName} ${rating}`, body: review.text, path };
}

function describeMatches(subject: SavedSearchSubject): Description {
  const { matchCount, searchText } = subject;
  const searchName = searchText ? `“${searchText}”` : SEARCH_NAMES[subject.searchKind ?? 'all'];
  const countText = matchCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : matchCount;
  return {
    title: `${matchCount === 1 ? 'New match' : `${countText} new matches`} for ${searchName}`,
    body: matchCount === 1 ? subject.title : `Newest: ${subject.title}`,
    path: `/saved-searches/${subject.savedSearchId}`,
    imageUrl: subject.imageUrl,
  };
}

function describeEvent(event: EventSubject): Description {
  const schedule = event.isToday ? 'is today' : 'is tomorrow';
  return {
    title: `“${event.title}” ${event.type === 'event_cancelled' ? 'was cancelled' : schedule}`,
    body: event.venueName || 'You said you’re interested.',
    path: `/events/${event.eventId}`,
    imageUrl: event.imageUrl,
  };
}

export function describeSubject(subject: Subject): Description {
  switch (subject.type) {
    case 'quote_request':
      return {
        title: `New quote request from ${subject.customerName}`,
        body: subject.title,
        path: getInboxPath(subject),
        details: subject.description,
      };
    case 'offer_received':
      return {
        title: `New offer from ${subject.businessName}`,
        body: subject.title,
        path: `/quote-requests/${subject.requestId}`,
        price: subject.price,
        details: subject.note,
      };
    case 'offer_accepted':
      return {
        title: `${subject.customerName} accepted your offer`,
        body: subject.title,
        path: getInboxPath(subject),
        price: subject.price,
      };
    case 'offer_rejected':
      return describeRejectedOffer(subject);
    case 'message':
      return {
        title: `Message from ${subject.senderName}`,
        body: subject.text ?? 'Sent a photo',
        path: `/conversations/${subject.conversationId}`,
      };
    case 'review_received':
    case 'review_replied':
      return describeReview(subject);
    case 'listing_expiring':
      return {
        title: subject.isExpired ? 'Your listing has expired' : 'Your listing expires soon',
        body: `Renew “${subject.title}” to keep it in the Market.`,
        path: `/listings/${subject.listingId}`,
        imageUrl: subject.imageUrl,
      };
    case 'saved_search_match':
      return describeMatches(subject);
    case 'event_reminder':
    case 'event_cancelled':
      return describeEvent(subject);
    case 'content_hidden':
      return describeHide(subject);
    case 'report_resolved':
      return describeReport(subject);
    case 'claim_decided':
      return describeClaim(subject);
  }
}
