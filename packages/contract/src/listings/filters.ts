import { z } from 'zod';

import {
  cityIdParamSchema,
  createNumberParamSchema,
  createPageSchema,
  hasPairedCoordinates,
  latitudeParamSchema,
  longitudeParamSchema,
  pageQuerySchema,
  searchTextSchema,
  UNPAIRED_COORDINATES_ISSUE,
  uuidSchema,
} from '../common';
import { currencySchema, priceSchema } from '../money';
import { carYearSchema, jobTypeSchema, mileageKmSchema, roomsSchema } from './attributes';
import { dealTypeSchema, listingKindSchema } from './kinds';
import { listingLifecycleSchema, listingSchema } from './schemas';

const listingSortSchema = z.enum(['newest', 'price_asc', 'price_desc', 'distance']);
export type ListingSort = z.infer<typeof listingSortSchema>;

function isOrderedRange(min = 0, max = Infinity): boolean {
  return min <= max;
}

/** Plain data that also parses from a link's query parameters. It holds no position. */
export const listingFiltersSchema = z
  .object({
    kind: listingKindSchema,
    dealType: dealTypeSchema,
    /** A job's pay is compared by its monthly equivalent. */
    minPrice: createNumberParamSchema(priceSchema),
    maxPrice: createNumberParamSchema(priceSchema),
    /** The currency of the price range and of a price sort. By default the city's. */
    currency: currencySchema,
    minRooms: createNumberParamSchema(roomsSchema),
    minYear: createNumberParamSchema(carYearSchema),
    maxYear: createNumberParamSchema(carYearSchema),
    maxMileageKm: createNumberParamSchema(mileageKmSchema),
    jobType: jobTypeSchema,
    sort: listingSortSchema,
  })
  .partial()
  .refine((filters) => isOrderedRange(filters.minPrice, filters.maxPrice), {
    path: ['maxPrice'],
    error: 'This is below the minimum.',
  })
  .refine((filters) => isOrderedRange(filters.minYear, filters.maxYear), {
    path: ['maxYear'],
    error: 'This is before the first year.',
  });
export type ListingFilters = z.infer<typeof listingFiltersSchema>;

export const listingSearchSchema = listingFiltersSchema.safeExtend({
  cityId: cityIdParamSchema,
  q: searchTextSchema.optional(),
});
export type ListingSearch = z.infer<typeof listingSearchSchema>;

export const listingQuerySchema = listingSearchSchema
  .safeExtend({
    ...pageQuerySchema.shape,
    lat: latitudeParamSchema.optional(),
    lng: longitudeParamSchema.optional(),
  })
  .refine(hasPairedCoordinates, UNPAIRED_COORDINATES_ISSUE);
export type ListingQuery = z.infer<typeof listingQuerySchema>;

export const listingPageSchema = createPageSchema(listingSchema);

export const listingSearchPageSchema = listingPageSchema.extend({
  /** The text that was searched in place of a misspelled `q`. */
  correctedQuery: z.string().nullable(),
});
export type ListingSearchPage = z.infer<typeof listingSearchPageSchema>;

/** Counted up to MAX_EXACT_COUNT + 1. */
export const listingCountSchema = z.object({ count: z.int() });
export type ListingCount = z.infer<typeof listingCountSchema>;

export const myListingsScopeSchema = z.object({ businessId: uuidSchema.optional() });

export const myListingsQuerySchema = pageQuerySchema.extend({
  ...myListingsScopeSchema.shape,
  /** Matches `lifecycle`, so a hidden listing stays in its list. */
  status: listingLifecycleSchema.optional(),
});
export type MyListingsQuery = z.infer<typeof myListingsQuerySchema>;

export const myListingCountsSchema = z.record(listingLifecycleSchema, z.int());
export type MyListingCounts = z.infer<typeof myListingCountsSchema>;
