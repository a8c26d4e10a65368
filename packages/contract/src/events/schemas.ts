import { z } from 'zod';

import {
  cityIdSchema,
  coordinatesSchema,
  createTextSchema,
  dateSchema,
  descriptionSchema,
  hasPairedCoordinates,
  latitudeSchema,
  locationPrecisionSchema,
  longitudeSchema,
  type TextLimits,
  timestampSchema,
  titleSchema,
  UNPAIRED_COORDINATES_ISSUE,
  uuidSchema,
} from '../common';
import { cityPromotionsQuerySchema, publisherSchema } from '../promotions';
import { mediaUrlSchema } from '../uploads';

export const MAX_EVENT_DAYS = 90;
export const VENUE_NAME_LIMITS: TextLimits = { min: 1, max: 100 };

// Not "Event", which is a global type.
export const cityEventSchema = z
  .object({
    id: uuidSchema,
    /** These two are null for a community event, which moderators post. */
    businessId: uuidSchema.nullable(),
    business: publisherSchema.nullable(),
    title: z.string(),
    description: z.string(),
    imageUrl: z.string().nullable(),
    venueName: z.string(),
    address: z.string(),
    cityId: cityIdSchema,
    cityName: z.string(),
    timeZone: z.string(),
    ...coordinatesSchema.shape,
    locationPrecision: locationPrecisionSchema,
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    cancelledAt: timestampSchema.nullable(),
    interestedCount: z.int(),
    hiddenReason: z.string().nullable(),
  })
  .meta({ id: 'Event' });
export type CityEvent = z.infer<typeof cityEventSchema>;

export const eventDetailSchema = z
  .object({ ...cityEventSchema.shape, isInterested: z.boolean(), canManage: z.boolean() })
  .meta({ id: 'EventDetail' });
export type EventDetail = z.infer<typeof eventDetailSchema>;

export const eventFieldsSchema = z.object({
  title: titleSchema,
  description: descriptionSchema,
  imageUrl: mediaUrlSchema.nullish(),
  /** By default the business's name. */
  venueName: createTextSchema(VENUE_NAME_LIMITS).optional(),
  /** Without `lat` and `lng` it is geocoded. Without all three, the venue is the business's. */
  address: createTextSchema({ min: 0, max: 200 }).optional(),
  lat: latitudeSchema.optional(),
  lng: longitudeSchema.optional(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const createEventSchema = eventFieldsSchema
  .extend({
    businessId: uuidSchema.nullish(),
    /** By default the business's city. */
    cityId: cityIdSchema.optional(),
  })
  .refine(hasPairedCoordinates, UNPAIRED_COORDINATES_ISSUE);
export type CreateEventInput = z.infer<typeof createEventSchema>;

export const updateEventSchema = eventFieldsSchema
  .partial()
  .refine(hasPairedCoordinates, UNPAIRED_COORDINATES_ISSUE);
export type UpdateEventInput = z.infer<typeof updateEventSchema>;

/** A date covers that whole day in the city's time zone. */
const rangeBoundSchema = z.union([dateSchema, timestampSchema], 'Choose a date.');

export const eventListQuerySchema = cityPromotionsQuerySchema.extend({
  from: rangeBoundSchema.optional(),
  to: rangeBoundSchema.optional(),
});
export type EventListQuery = z.infer<typeof eventListQuerySchema>;
