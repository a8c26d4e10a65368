import {
  getQuoteRequestStatus,
  isOfferLapsed,
  type CustomerQuoteRequest,
  type InboxRequest,
  type Offer,
  type QuoteRequest,
} from '@townlane/contract';
import { differenceInHours } from 'date-fns/differenceInHours';

import { formatCount, formatDate, formatPrice } from '@/lib';
import type { BadgeProps } from '@/ui';

const CLOSED_REQUEST_BADGES = {
  awarded: { label: 'Awarded', tone: 'primary', icon: 'checkmark-circle' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'warning' },
} satisfies Record<string, BadgeProps>;

export function formatTimeLeft(expiresAt: string, now: Date): string {
  const hours = differenceInHours(expiresAt, now);
  if (hours < 1) return 'Under an hour left';
  if (hours < 24) return `${formatCount(hours, 'hour')} left`;
  return `${formatCount(Math.round(hours / 24), 'day')} left`;
}

/** "Plumbing · by Jan 16 · budget $250". Lines break only between the facts. */
export function formatRequestFacts(request: QuoteRequest): string {
  const facts = [];
  if (request.neededBy) facts.push(`by ${formatDate(request.neededBy)}`);
  if (request.budget !== null) {
    facts.push(`budget ${formatPrice(request.budget, request.currency)}`);
  }
  return [request.categoryName, ...facts.map((fact) => fact.replace(/ /g, '\u00a0'))].join(' · ');
}

/** "$190 · 2 days". */
export function formatOfferTerms(offer: Offer): string {
  return `${formatPrice(offer.price, offer.currency)} · ${formatCount(offer.durationDays, 'day')}`;
}

export function getRequestBadge(request: CustomerQuoteRequest, now: Date): BadgeProps {
  const status = getQuoteRequestStatus(request, now);
  if (status !== 'open') return CLOSED_REQUEST_BADGES[status];
  if (request.hiddenReason !== null) return { label: 'Hidden', tone: 'warning', icon: 'eye-off' };
  return { label: `Open · ${formatTimeLeft(request.expiresAt, now)}`, tone: 'success' };
}

export function getInboxBadge(request: InboxRequest, now: Date): BadgeProps {
  const { offer } = request;
  const status = getQuoteRequestStatus(request, now);
  if (offer?.status === 'accepted') return { label: 'Hired', tone: 'success', icon: 'trophy' };
  if (status === 'awarded') return { label: offer ? 'Not chosen' : 'Closed', tone: 'neutral' };
  if (status !== 'open') return CLOSED_REQUEST_BADGES[status];

  if (!offer) return { label: formatTimeLeft(request.expiresAt, now), tone: 'success' };
  if (isOfferLapsed(request, offer, now)) return { label: 'Offer expired', tone: 'warning' };
  return { label: 'Offer sent', tone: 'primary' };
}
