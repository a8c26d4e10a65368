import { z } from 'zod';

import {
  cityIdParamSchema,
  cityIdSchema,
  coordinatesSchema,
  latitudeParamSchema,
  longitudeParamSchema,
  pageQuerySchema,
  searchTextSchema,
} from '../common';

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

export const nearbyCitySchema = z
  .object({ ...cityListItemSchema.shape, distanceMeters: z.number() })
  .meta({ id: 'NearbyCity' });
export type NearbyCity = z.infer<typeof nearbyCitySchema>;

export const districtSchema = z
  .object({ name: z.string(), ...coordinatesSchema.shape })
  .meta({ id: 'District' });
export type District = z.infer<typeof districtSchema>;

export const cityParamsSchema = z.object({ id: cityIdParamSchema });

/** The query of the city list and of a city's district list. */
export const placeSearchQuerySchema = pageQuerySchema.extend({ q: searchTextSchema.optional() });
export type PlaceSearchQuery = z.infer<typeof placeSearchQuerySchema>;

export const citySearchQuerySchema = placeSearchQuerySchema.extend({
  /** Without `q`, only this country's cities follow those that have businesses. */
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/, 'Use a two-letter country code, such as US.')
    .optional(),
});
export type CitySearchQuery = z.infer<typeof citySearchQuerySchema>;

export const nearestCityQuerySchema = z.object({
  lat: latitudeParamSchema,
  lng: longitudeParamSchema,
});
