import { z } from 'zod';

import {
  cityIdParamSchema,
  coordinatesSchema,
  createTextSchema,
  locationPrecisionSchema,
  pageQuerySchema,
} from '../common';

const MAX_ADDRESS_LENGTH = 200;

export const geocodeQuerySchema = z.object({
  cityId: cityIdParamSchema,
  address: createTextSchema({ min: 1, max: MAX_ADDRESS_LENGTH }),
});

export const geocodeResultSchema = z
  .object({ ...coordinatesSchema.shape, precision: locationPrecisionSchema })
  .meta({ id: 'GeocodeResult' });
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

export const addressSuggestionQuerySchema = z.object({
  cityId: cityIdParamSchema,
  q: createTextSchema({ min: 0, max: MAX_ADDRESS_LENGTH }).default(''),
  limit: pageQuerySchema.shape.limit,
});

export const addressSuggestionSchema = z
  .object({ address: z.string(), ...geocodeResultSchema.shape })
  .meta({ id: 'AddressSuggestion' });
export type AddressSuggestion = z.infer<typeof addressSuggestionSchema>;
