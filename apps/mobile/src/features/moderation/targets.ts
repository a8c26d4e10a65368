import type { ReportGroup, ReportTargetType } from '@townlane/contract';

import { hrefs } from '@/lib';
import type { IconName } from '@/ui';

export const TARGET_ICONS: Record<ReportTargetType, IconName> = {
  review: 'star-outline',
  review_reply: 'arrow-undo-outline',
  listing: 'pricetag-outline',
  story: 'aperture-outline',
  business: 'storefront-outline',
  campaign: 'megaphone-outline',
  event: 'calendar-outline',
  quote_request: 'receipt-outline',
  offer_note: 'document-text-outline',
  message: 'chatbubble-outline',
  user: 'person-outline',
};

/** The public screen that shows the target. Chats, quote requests and offers have none. */
export function getTargetHref({ targetType, targetId, business }: ReportGroup): string | null {
  const hrefByType: Record<ReportTargetType, string | null> = {
    review: business && hrefs.reviews(business.id),
    review_reply: business && hrefs.reviews(business.id),
    listing: hrefs.listing(targetId),
    story: business && hrefs.storyViewer(business.id),
    business: hrefs.business(targetId),
    campaign: hrefs.campaign(targetId),
    event: hrefs.event(targetId),
    quote_request: null,
    offer_note: null,
    message: null,
    user: hrefs.sellerListings('user', targetId),
  };
  return hrefByType[targetType];
}

/** "By Dana Kim · Rye & Co". */
export function formatByline({ targetType, author, business }: ReportGroup): string {
  if (targetType === 'user') return 'Profile and behaviour';
  const parts = [author ? `By ${author.displayName}` : 'No owner'];
  if (business && targetType !== 'business') parts.push(business.name);
  return parts.join(' · ');
}
