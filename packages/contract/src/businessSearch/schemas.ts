import { z } from 'zod';

import { businessSchema } from '../businesses';
import {
  booleanParamSchema,
  categoryIdParamSchema,
  cityIdParamSchema,
  coordinatesSchema,
  createNumberParamSchema,
  createPageSchema,
  hasPairedCoordinates,
  latitudeParamSchema,
  latitudeSchema,
  longitudeParamSchema,
  longitudeSchema,
  pageQuerySchema,
  searchTextSchema,
  UNPAIRED_COORDINATES_ISSUE,
} from '../common';

export const businessSortSchema = z.enum(['relevance', 'distance', 'rating', 'newest']);
export type BusinessSort = z.infer<typeof businessSortSchema>;

/** Edges are inclusive. `west` is greater than `east` across the antimeridian. */
const boundsSchema = z
  .object({
    north: latitudeSchema,
    south: latitudeSchema,
    east: longitudeSchema,
    west: longitudeSchema,
  })
  .meta({ id: 'Bounds' });
export type Bounds = z.infer<typeof boundsSchema>;

function hasAllOrNone(values: (number | undefined)[]): boolean {
  return !values.includes(undefined) || values.every((value) => value === undefined);
}

export const businessFilterQuerySchema = z
  .object({
    cityId: cityIdParamSchema,
    q: searchTextSchema.optional(),
    categoryId: categoryIdParamSchema.optional(),
    openNow: booleanParamSchema.optional(),
    minRating: createNumberParamSchema(z.number().min(0).max(5)).optional(),
    north: latitudeParamSchema.optional(),
    south: latitudeParamSchema.optional(),
    east: longitudeParamSchema.optional(),
    west: longitudeParamSchema.optional(),
  })
  .refine(({ north, south, east, west }) => hasAllOrNone([north, south, east, west]), {
    path: ['north'],
    error: 'Send north, south, east and west together.',
  })
  .refine(({ north = 90, south = -90 }) => north >= south, {
    path: ['north'],
    error: 'Send a north that is not below south.',
  });
export type BusinessFilterQuery = z.infer<typeof businessFilterQuerySchema>;

export const businessSearchQuerySchema = businessFilterQuerySchema
  .safeExtend({
    ...pageQuerySchema.shape,
    sort: businessSortSchema.default('relevance'),
    lat: latitudeParamSchema.optional(),
    lng: longitudeParamSchema.optional(),
  })
  .refine(hasPairedCoordinates, UNPAIRED_COORDINATES_ISSUE);
export type BusinessSearchQuery = z.infer<typeof businessSearchQuerySchema>;

/** The text that was searched in place of a misspelled `q`. */
const correctedQuerySchema = z.string().nullable();

export const businessSearchPageSchema = createPageSchema(businessSchema).extend({
  isDistanceFromCityCenter: z.boolean(),
  correctedQuery: correctedQuerySchema,
});
export type BusinessSearchPage = z.infer<typeof businessSearchPageSchema>;

/** Counting stops one past MAX_EXACT_COUNT. */
export const businessCountSchema = z.object({ count: z.int() });
export type BusinessCount = z.infer<typeof businessCountSchema>;

const businessClusterSchema = z
  .object({
    ...coordinatesSchema.shape,
    count: z.int(),
    /** As the viewport of `GET /businesses`, these list the cluster's businesses. */
    bounds: boundsSchema,
    /** Set when `count` is 1. */
    business: businessSchema.pick({ id: true, name: true, ratingAvg: true }).nullable(),
  })
  .meta({ id: 'BusinessCluster' });
export type BusinessCluster = z.infer<typeof businessClusterSchema>;

export const businessMapSchema = z.object({
  items: z.array(businessClusterSchema),
  /** The extent of `items`, or null without any. */
  bounds: boundsSchema.nullable(),
  correctedQuery: correctedQuerySchema,
});
export type BusinessMap = z.infer<typeof businessMapSchema>;
