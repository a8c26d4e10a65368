import type { NotificationType } from '@townlane/contract';

import type { QueryScope } from '@/api';
import type { Tone } from '@/theme';
import type { IconName } from '@/ui';

interface TypeDefinition {
  icon: IconName;
  tone: Tone;
  /** The cached data that such an event makes stale. */
  scopes: QueryScope[];
}

const CONTENT_SCOPES: QueryScope[] = [
  'businesses',
  'campaigns',
  'events',
  'home',
  'listings',
  'quotes',
  'reviews',
  'stories',
];

const TYPE_DEFINITIONS: Record<NotificationType, TypeDefinition> = {
  quote_request: { icon: 'flash', tone: 'primary', scopes: ['quotes', 'dashboard'] },
  offer_received: { icon: 'receipt', tone: 'primary', scopes: ['quotes'] },
  offer_accepted: { icon: 'trophy', tone: 'success', scopes: ['quotes', 'dashboard'] },
  offer_rejected: { icon: 'close-circle', tone: 'neutral', scopes: ['quotes'] },
  message: { icon: 'chatbubble', tone: 'primary', scopes: [] },
  review_received: {
    icon: 'star',
    tone: 'warning',
    scopes: ['reviews', 'businesses', 'dashboard'],
  },
  review_replied: { icon: 'arrow-undo', tone: 'primary', scopes: ['reviews'] },
  listing_expiring: { icon: 'hourglass', tone: 'warning', scopes: ['listings'] },
  saved_search_match: { icon: 'bookmark', tone: 'primary', scopes: ['savedSearches', 'listings'] },
  event_reminder: { icon: 'calendar', tone: 'highlight', scopes: ['events'] },
  event_cancelled: { icon: 'calendar', tone: 'error', scopes: ['events', 'home'] },
  content_hidden: { icon: 'eye-off', tone: 'error', scopes: CONTENT_SCOPES },
  report_resolved: { icon: 'shield-checkmark', tone: 'neutral', scopes: CONTENT_SCOPES },
  claim_decided: {
    icon: 'storefront',
    tone: 'primary',
    scopes: ['claims', 'businesses', 'quotes'],
  },
};

const DEFAULT_DEFINITION: TypeDefinition = { icon: 'notifications', tone: 'primary', scopes: [] };

/** A newer server can send a type that this build does not know. */
export function getTypeDefinition(type: NotificationType): TypeDefinition {
  return Object.hasOwn(TYPE_DEFINITIONS, type) ? TYPE_DEFINITIONS[type] : DEFAULT_DEFINITION;
}
