import { z } from 'zod';

import { publicUserSchema } from '../accounts';
import {
  cityIdSchema,
  coordinatesSchema,
  createTextSchema,
  descriptionSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
  TITLE_LIMITS,
  titleSchema,
  uuidSchema,
} from '../common';
import { currencySchema, priceSchema } from '../money';
import { createPhotoUrlsSchema } from '../uploads';
import {
  CAR_YEAR_MESSAGE,
  carYearSchema,
  LISTING_ATTRS_SCHEMAS,
  listingAttrsSchema,
} from './attributes';
import { dealTypeSchema, listingKindSchema, pricePeriodSchema, type ListingKind } from './kinds';

export const MAX_LISTING_PHOTOS = 10;
export const LISTING_LIFETIME_DAYS = 60;

/** What a seller enters, with the rules that hold for a draft too. */
export const listingFieldsSchema = z.object({
  kind: listingKindSchema,
  dealType: dealTypeSchema,
  title: createTextSchema({ min: 0, max: TITLE_LIMITS.max }),
  description: descriptionSchema,
  price: priceSchema.nullable(),
  pricePeriod: pricePeriodSchema.nullable(),
  currency: currencySchema,
  cityId: cityIdSchema,
  district: createTextSchema({ min: 0, max: 100 }).nullable(),
  /** The optional pin. */
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  businessId: uuidSchema.nullable(),
  attrs: listingAttrsSchema,
  photoUrls: createPhotoUrlsSchema(MAX_LISTING_PHOTOS),
});
export type ListingFields = z.infer<typeof listingFieldsSchema>;

/** The rules of a published listing of `kind`. Next year's car models are on sale at `now`. */
export function createPublishableListingSchema(
  kind: ListingKind,
  now: Date,
): z.ZodType<ListingFields, ListingFields> {
  const year = carYearSchema.max(now.getUTCFullYear() + 1, CAR_YEAR_MESSAGE);
  const attrs =
    kind === 'car' ? LISTING_ATTRS_SCHEMAS.car.extend({ year }) : LISTING_ATTRS_SCHEMAS[kind];
  return listingFieldsSchema.extend({ title: titleSchema, price: priceSchema, attrs });
}

export const updateListingSchema = listingFieldsSchema.partial();
export type UpdateListingInput = z.infer<typeof updateListingSchema>;

export const createListingSchema = updateListingSchema.extend({
  kind: listingKindSchema,
  cityId: cityIdSchema,
  status: z.enum(['draft', 'active'], 'Choose to publish or to save a draft.'),
});
export type CreateListingInput = z.infer<typeof createListingSchema>;

/** A listing's status apart from whether it is hidden. */
export const listingLifecycleSchema = z.enum(['active', 'draft', 'expired', 'closed']);
export type ListingLifecycle = z.infer<typeof listingLifecycleSchema>;

export const listingSchema = z
  .object({
    id: uuidSchema,
    ownerId: uuidSchema,
    ...listingFieldsSchema.shape,
    ...coordinatesSchema.shape,
    locationSource: z.enum(['pin', 'district', 'city']),
    cityName: z.string(),
    /** From the request's `lat` and `lng`, or else from the city centre. */
    distanceMeters: z.number(),
    status: z.enum([...listingLifecycleSchema.options, 'hidden']),
    lifecycle: listingLifecycleSchema,
    /** Null while the listing is hidden only because its business is. */
    hiddenReason: z.string().nullable(),
    seller: publicUserSchema,
    sellerJoinedAt: timestampSchema,
    /** Null for a private seller, and while the business is hidden or deleted. */
    business: z
      .object({
        id: uuidSchema,
        name: z.string(),
        logoUrl: z.string().nullable(),
        ratingAvg: z.number().nullable(),
        ratingCount: z.int(),
      })
      .nullable(),
    createdAt: timestampSchema,
    publishedAt: timestampSchema.nullable(),
    expiresAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Listing' });
export type Listing = z.infer<typeof listingSchema>;
