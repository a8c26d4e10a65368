import type { ListingKind, ReportTargetType, UserNotification } from '@townlane/contract';

export interface QuoteRequestSubject {
  type: 'quote_request';
  requestId: string;
  businessId: string;
  title: string;
  description: string;
  customerName: string;
}

export interface OfferSubject {
  type: 'offer_received' | 'offer_accepted' | 'offer_rejected';
  requestId: string;
  businessId: string;
  title: string;
  note: string;
  price: UserNotification['price'];
  businessName: string;
  customerName: string;
  /** As stored, so an expired request is `open`. */
  requestStatus: 'open' | 'awarded' | 'cancelled';
}

interface MessageSubject {
  type: 'message';
  conversationId: string;
  senderName: string;
  /** Null for a photo. */
  text: string | null;
}

export interface ReviewSubject {
  type: 'review_received' | 'review_replied';
  businessId: string;
  businessName: string;
  authorName: string;
  stars: number;
  text: string;
  replyText: string | null;
}

interface ListingSubject {
  type: 'listing_expiring';
  listingId: string;
  title: string;
  imageUrl: string | null;
  isExpired: boolean;
}

/** `title` and `imageUrl` are those of the newest match. */
export interface SavedSearchSubject {
  type: 'saved_search_match';
  savedSearchId: string;
  searchText: string | null;
  searchKind: ListingKind | null;
  matchCount: number;
  title: string;
  imageUrl: string | null;
}

export interface EventSubject {
  type: 'event_reminder' | 'event_cancelled';
  eventId: string;
  title: string;
  venueName: string;
  imageUrl: string | null;
  isToday: boolean;
}

export interface HideSubject {
  type: 'content_hidden';
  targetType: ReportTargetType;
  targetId: string;
  businessId: string | null;
  conversationId: string | null;
  requestId: string | null;
  reason: string;
}

export interface ReportSubject {
  type: 'report_resolved';
  outcome: 'hidden' | 'dismissed';
  targetType: ReportTargetType;
}

export interface ClaimSubject {
  type: 'claim_decided';
  businessId: string;
  businessName: string;
  /** Null for an approved claim. */
  rejectionReason: string | null;
}

/** The current facts of what a notification is about, as subjectSql.ts selects them. */
export type Subject =
  | QuoteRequestSubject
  | OfferSubject
  | MessageSubject
  | ReviewSubject
  | ListingSubject
  | SavedSearchSubject
  | EventSubject
  | HideSubject
  | ReportSubject
  | ClaimSubject;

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
