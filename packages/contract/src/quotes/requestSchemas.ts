import { z } from 'zod';

import {
  categoryIdParamSchema,
  categoryIdSchema,
  cityIdParamSchema,
  cityIdSchema,
  createTextSchema,
  dateSchema,
  descriptionSchema,
  timestampSchema,
  titleSchema,
  uuidSchema,
} from '../common';
import { priceSchema } from '../money';
import { createPhotoUrlsSchema } from '../uploads';
import { MAX_QUOTE_REQUEST_PHOTOS } from './limits';
import { offerSchema } from './offerSchemas';

export const quoteRequestStatusSchema = z.enum(['open', 'awarded', 'cancelled', 'expired']);
export type QuoteRequestStatus = z.infer<typeof quoteRequestStatusSchema>;

export const createQuoteRequestSchema = z.object({
  categoryId: categoryIdSchema,
  cityId: cityIdSchema,
  title: titleSchema,
  description: descriptionSchema,
  district: createTextSchema({ min: 0, max: 100 }).nullish(),
  photoUrls: createPhotoUrlsSchema(MAX_QUOTE_REQUEST_PHOTOS).optional(),
  neededBy: dateSchema.nullish(),
  budget: priceSchema.nullish(),
});
export type CreateQuoteRequestInput = z.infer<typeof createQuoteRequestSchema>;

/** What both the customer and the businesses see of a request. */
export const quoteRequestSchema = z.object({
  id: uuidSchema,
  /** Null for every business but the winner: the id leads to the full name on public posts. */
  customerId: uuidSchema.nullable(),
  customerFirstName: z.string(),
  categoryId: categoryIdSchema,
  categoryName: z.string(),
  categoryIcon: z.string(),
  cityId: cityIdSchema,
  cityName: z.string(),
  timeZone: z.string(),
  district: z.string().nullable(),
  title: z.string(),
  description: z.string(),
  /** Once the request closes, empty for every business but the winner. */
  photoUrls: z.array(z.string()),
  neededBy: dateSchema.nullable(),
  budget: priceSchema.nullable(),
  currency: z.string(),
  status: quoteRequestStatusSchema,
  /** Null for every business but the winner. */
  acceptedOfferId: uuidSchema.nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

export const customerQuoteRequestSchema = z
  .object({
    ...quoteRequestSchema.shape,
    offerCount: z.int(),
    /** Of the offers that can be accepted. */
    lowestPrice: priceSchema.nullable(),
    acceptedOffer: offerSchema.nullable(),
    hasReviewedWinner: z.boolean(),
    hiddenReason: z.string().nullable(),
  })
  .meta({ id: 'CustomerQuoteRequest' });
export type CustomerQuoteRequest = z.infer<typeof customerQuoteRequestSchema>;

export const quoteMarketQuerySchema = z.object({
  cityId: cityIdParamSchema,
  categoryId: categoryIdParamSchema,
});
export type QuoteMarketQuery = z.infer<typeof quoteMarketQuerySchema>;

/** What a customer can expect of a request in one category and city. */
export const quoteMarketSchema = z
  .object({
    /** The businesses that receive the caller's request, counted up to MAX_EXACT_COUNT + 1. */
    businessCount: z.int(),
    usualPriceRange: z
      .object({ low: z.number(), high: z.number(), currency: z.string() })
      .nullable(),
  })
  .meta({ id: 'QuoteMarket' });
export type QuoteMarket = z.infer<typeof quoteMarketSchema>;
