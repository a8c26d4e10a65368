import { z } from 'zod';

import {
  categoryIdSchema,
  cityIdParamSchema,
  cityIdSchema,
  coordinatesSchema,
  createTextSchema,
  descriptionSchema,
  hasPairedCoordinates,
  latitudeParamSchema,
  latitudeSchema,
  locationPrecisionSchema,
  longitudeParamSchema,
  longitudeSchema,
  type TextLimits,
  timestampSchema,
  UNPAIRED_COORDINATES_ISSUE,
  uuidSchema,
} from '../common';
import { geocodeQuerySchema } from '../geocoding';
import { weeklyHoursSchema } from '../hours';
import { createPhotoUrlsSchema, mediaUrlSchema } from '../uploads';
import { websiteSchema } from './website';

export const BUSINESS_NAME_LIMITS: TextLimits = { min: 2, max: 100 };
export const MAX_BUSINESS_PHOTOS = 10;

export const businessSchema = z
  .object({
    id: uuidSchema,
    /** Null for an imported business that nobody has claimed. */
    ownerId: uuidSchema.nullable(),
    name: z.string(),
    categoryId: categoryIdSchema,
    categoryName: z.string(),
    categoryIcon: z.string(),
    description: z.string(),
    /** In E.164 form, for dialling. */
    phone: z.string().nullable(),
    /** The number as people in the business's country write it. */
    formattedPhone: z.string().nullable(),
    website: z.string().nullable(),
    /** With `travelsToCustomers`, everyone but the owner receives the district or city instead. */
    address: z.string(),
    district: z.string().nullable(),
    cityId: cityIdSchema,
    cityName: z.string(),
    timeZone: z.string(),
    ...coordinatesSchema.shape,
    locationPrecision: locationPrecisionSchema,
    travelsToCustomers: z.boolean(),
    /** From the request's `lat` and `lng`, or else from the city centre. */
    distanceMeters: z.number(),
    /** Null when unknown. */
    hours: weeklyHoursSchema.nullable(),
    logoUrl: z.string().nullable(),
    photoUrls: z.array(z.string()),
    /** Null without reviews. */
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    viewCount: z.int(),
    hireCount: z.int(),
    medianReplySeconds: z.int().nullable(),
    isVerified: z.boolean(),
    /** The credit that the source of an imported business requires. */
    attribution: z.string().nullable(),
    /** The running campaign that ends first. */
    campaign: z.object({ id: uuidSchema, title: z.string(), endsAt: timestampSchema }).nullable(),
    status: z.enum(['active', 'hidden']),
    hiddenReason: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Business' });
export type Business = z.infer<typeof businessSchema>;

const businessNameSchema = createTextSchema(BUSINESS_NAME_LIMITS);

export const businessFieldsSchema = z.object({
  name: businessNameSchema,
  categoryId: categoryIdSchema,
  description: descriptionSchema,
  /** The server checks the number against the numbering plan of the city's country. */
  phone: createTextSchema({ min: 1, max: 40 }),
  website: websiteSchema.nullish(),
  address: geocodeQuerySchema.shape.address,
  cityId: cityIdSchema,
  /** The pin. Without one, the server geocodes `address`. */
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  travelsToCustomers: z.boolean().optional(),
  hours: weeklyHoursSchema.nullish(),
  logoUrl: mediaUrlSchema.nullish(),
  photoUrls: createPhotoUrlsSchema(MAX_BUSINESS_PHOTOS).optional(),
});

export const createBusinessSchema = businessFieldsSchema.refine(
  hasPairedCoordinates,
  UNPAIRED_COORDINATES_ISSUE,
);
export type CreateBusinessInput = z.infer<typeof createBusinessSchema>;

export const updateBusinessSchema = businessFieldsSchema
  .partial()
  .refine(hasPairedCoordinates, UNPAIRED_COORDINATES_ISSUE);
export type UpdateBusinessInput = z.infer<typeof updateBusinessSchema>;

export const similarBusinessQuerySchema = z.object({
  cityId: cityIdParamSchema,
  name: businessNameSchema,
  lat: latitudeParamSchema,
  lng: longitudeParamSchema,
});
export type SimilarBusinessQuery = z.infer<typeof similarBusinessQuerySchema>;
