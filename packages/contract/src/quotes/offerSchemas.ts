import { z } from 'zod';

import { createTextSchema, dateSchema, timestampSchema, uuidSchema } from '../common';
import { priceSchema } from '../money';
import { MAX_OFFER_DURATION_DAYS, OFFER_NOTE_LIMITS } from './limits';

const DURATION_MESSAGE = `Enter a whole number of days from 1 to ${MAX_OFFER_DURATION_DAYS}.`;

export const offerStatusSchema = z.enum(['sent', 'withdrawn', 'accepted', 'rejected']);
export type OfferStatus = z.infer<typeof offerStatusSchema>;

export const createOfferSchema = z.object({
  businessId: uuidSchema,
  price: priceSchema,
  durationDays: z.int(DURATION_MESSAGE).min(1).max(MAX_OFFER_DURATION_DAYS),
  note: createTextSchema(OFFER_NOTE_LIMITS).default(''),
  validUntil: dateSchema,
});
export type CreateOfferInput = z.infer<typeof createOfferSchema>;

export const offerSchema = z
  .object({
    id: uuidSchema,
    requestId: uuidSchema,
    businessId: uuidSchema,
    business: z.object({
      name: z.string(),
      ratingAvg: z.number().nullable(),
      ratingCount: z.int(),
      hireCount: z.int(),
      /** False once the business is hidden or deleted, or either side blocks the other. */
      isAvailable: z.boolean(),
    }),
    price: priceSchema,
    currency: z.string(),
    durationDays: z.int(),
    /** Empty while a moderator hides it. */
    note: z.string(),
    validUntil: dateSchema,
    /** The end of `validUntil` in the city's time zone. */
    expiresAt: timestampSchema,
    status: offerStatusSchema,
    createdAt: timestampSchema,
    acceptedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Offer' });
export type Offer = z.infer<typeof offerSchema>;

const offerHighlightSchema = z.enum(['lowest_price', 'top_rated', 'fastest']);
export type OfferHighlight = z.infer<typeof offerHighlightSchema>;

export const comparedOfferSchema = z
  .object({
    ...offerSchema.shape,
    /** Always empty for a business, because its rank would reveal the other offers. */
    highlights: z.array(offerHighlightSchema),
  })
  .meta({ id: 'ComparedOffer' });
export type ComparedOffer = z.infer<typeof comparedOfferSchema>;
