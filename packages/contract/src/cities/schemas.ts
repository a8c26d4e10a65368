import { z } from 'zod';

import { cityIdSchema, coordinatesSchema } from '../common';

export const citySchema = z
  .object({
    /** The GeoNames id. */
    id: cityIdSchema,
    name: z.string(),
    region: z.string().nullable(),
    countryCode: z.string(),
    country: z.string(),
    timeZone: z.string(),
    currency: z.string(),
    ...coordinatesSchema.shape,
  })
  .meta({ id: 'City' });
export type City = z.infer<typeof citySchema>;

export const cityListItemSchema = z
  .object({
    ...citySchema.shape,
    /** Visible businesses, counted up to MAX_EXACT_COUNT + 1. */
    businessCount: z.int(),
  })
  .meta({ id: 'CityListItem' });
export type CityListItem = z.infer<typeof cityListItemSchema>;
