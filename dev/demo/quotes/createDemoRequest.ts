import { addDaysToDate, getLocalDate } from '@townlane/contract';
import type { Context } from '@townlane/server/context';
import {
  acceptOffer,
  cancelQuoteRequest,
  createQuoteRequest,
  sendOffer,
} from '@townlane/server/modules/quotes';

import { CHICAGO_ID } from '../../testing/cityIds';
import { findDemoBusiness } from '../businesses';
import { storeIllustratedImage } from '../images';
import { shiftContext } from '../shiftContext';

const MINUTES_BETWEEN_OFFERS = 40;
const HOURS_UNTIL_DECISION = 20;

interface DemoOffer {
  businessName: string;
  dollars: number;
  durationDays: number;
  note: string;
  validDays?: number;
  isAccepted?: boolean;
}

export interface DemoRequest {
  categoryId: number;
  title: string;
  description: string;
  ageHours: number;
  district?: string;
  neededInDays?: number;
  budgetDollars?: number;
  photoEmojis?: string[];
  offers?: DemoOffer[];
  isCancelled?: true;
}

function getDateAfter(context: Context, dayCount: number): string {
  return addDaysToDate(getLocalDate(context.now, 'America/Chicago'), dayCount);
}

async function sendDemoOffer(
  context: Context,
  requestId: string,
  { businessName, dollars, durationDays, note, validDays = 10 }: DemoOffer,
): Promise<string> {
  const business = await findDemoBusiness(context, businessName);
  const offer = await sendOffer(context, business.ownerId, requestId, {
    businessId: business.id,
    price: dollars * 100,
    durationDays,
    note,
    validUntil: getDateAfter(context, validDays),
  });
  return offer.id;
}

/** Creates a request `ageHours` before `context.now`, followed by its offers and its outcome. */
export async function createDemoRequest(
  context: Context,
  customerId: string,
  demo: DemoRequest,
): Promise<void> {
  const startContext = shiftContext(context, { hours: -demo.ageHours });
  const photoUrls: string[] = [];
  for (const [index, emoji] of (demo.photoEmojis ?? []).entries()) {
    const image = { emoji, gradientIndex: index + 1 };
    photoUrls.push(await storeIllustratedImage(startContext, customerId, image));
  }
  const request = await createQuoteRequest(startContext, customerId, {
    categoryId: demo.categoryId,
    cityId: CHICAGO_ID,
    title: demo.title,
    description: demo.description,
    district: demo.district,
    photoUrls,
    neededBy: demo.neededInDays ? getDateAfter(startContext, demo.neededInDays) : null,
    budget: demo.budgetDollars ? demo.budgetDollars * 100 : null,
  });

  let acceptedOfferId: string | null = null;
  for (const [index, offer] of (demo.offers ?? []).entries()) {
    const minutes = (index + 1) * MINUTES_BETWEEN_OFFERS;
    const offerId = await sendDemoOffer(shiftContext(startContext, { minutes }), request.id, offer);
    if (offer.isAccepted) acceptedOfferId = offerId;
  }

  const decisionContext = shiftContext(startContext, { hours: HOURS_UNTIL_DECISION });
  if (acceptedOfferId) await acceptOffer(decisionContext, customerId, acceptedOfferId);
  if (demo.isCancelled) await cancelQuoteRequest(decisionContext, customerId, request.id);
}
