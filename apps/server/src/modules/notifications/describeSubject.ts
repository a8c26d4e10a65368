import { MAX_BADGE_COUNT, type ReportTargetType, type UserNotification } from '@townlane/contract';

import type {
  HideSubject,
  OfferSubject,
  QuoteRequestSubject,
  ReportSubject,
  ReviewSubject,
  SavedSearchSubject,
  Subject,
} from './subjects';

/** What the list, a push and an email say about a subject. */
export interface Description {
  title: string;
  body: string;
  path: string;
  price?: UserNotification['price'];
  imageUrl?: string | null;
  /** Further text, for which only an email has room. */
  details?: string;
}

const CONTENT_NOUNS: Record<ReportTargetType, string> = {
  review: 'review',
  listing: 'listing',
  story: 'story',
  business: 'business',
  campaign: 'campaign',
  event: 'event',
  quote_request: 'quote request',
  message: 'message',
  user: 'account',
};

function getInboxPath({ businessId, requestId }: QuoteRequestSubject | OfferSubject): string {
  return `/businesses/${businessId}/quote-requests/${requestId}`;
}

function describeRejectedOffer(offer: OfferSubject): Description {
  const outcome = offer.isCancelled ? 'cancelled their request' : 'chose another offer';
  return {
    title: `${offer.customerName} ${outcome}`,
    body: offer.title,
    path: getInboxPath(offer),
  };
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
  const searchName = searchText ? `“${searchText}”` : 'your saved search';
  const countText = matchCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : matchCount;
  return {
    title: `${matchCount === 1 ? 'New match' : `${countText} new matches`} for ${searchName}`,
    body: matchCount === 1 ? subject.title : `Newest: ${subject.title}`,
    path: `/saved-searches/${subject.savedSearchId}`,
    imageUrl: subject.imageUrl,
  };
}

function describeHide(subject: HideSubject): Description {
  const { targetType, targetId, businessId } = subject;
  const paths: Record<ReportTargetType, string> = {
    review: `/businesses/${businessId}/reviews`,
    listing: `/listings/${targetId}`,
    story: `/businesses/${businessId}/stories`,
    business: `/businesses/${targetId}`,
    campaign: `/campaigns/${targetId}`,
    event: `/events/${targetId}`,
    quote_request: `/quote-requests/${targetId}`,
    message: `/conversations/${subject.conversationId}`,
    user: '/profile',
  };
  return {
    title: `A moderator hid your ${CONTENT_NOUNS[targetType]}`,
    body: subject.reason,
    path: paths[targetType],
  };
}

function describeReport({ outcome, targetType }: ReportSubject): Description {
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

export function describeSubject(subject: Subject): Description {
  switch (subject.type) {
    case 'quote_request':
      return {
        title: `New ${subject.categoryName} request from ${subject.customerName}`,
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
      return {
        title: `${subject.isToday ? 'Today' : 'Tomorrow'}: ${subject.title}`,
        body: subject.venueName || 'You’re interested in this event.',
        path: `/events/${subject.eventId}`,
        imageUrl: subject.imageUrl,
      };
    case 'content_hidden':
      return describeHide(subject);
    case 'report_resolved':
      return describeReport(subject);
  }
}
