import { z } from 'zod';

import { businessSchema } from '../businesses';
import { pageQuerySchema, timestampSchema, uuidSchema } from '../common';
import { listingSchema } from '../listings';

export const MAX_FAVOURITES = 1000;

export const favouriteTargetSchema = z.object({
  targetType: z.enum(['business', 'listing']),
  targetId: uuidSchema,
});
export type FavouriteTarget = z.infer<typeof favouriteTargetSchema>;

export const favouriteIdsSchema = z.object({ targetIds: z.array(uuidSchema) });
export type FavouriteIds = z.infer<typeof favouriteIdsSchema>;

export const favouriteQuerySchema = pageQuerySchema.extend({
  targetType: favouriteTargetSchema.shape.targetType.optional(),
});
export type FavouriteQuery = z.infer<typeof favouriteQuerySchema>;

/** `business` and `listing` are both null when the target is no longer available. */
export const favouriteSchema = z
  .object({
    /** Equals `targetId`. */
    id: uuidSchema,
    userId: uuidSchema,
    ...favouriteTargetSchema.shape,
    createdAt: timestampSchema,
    business: businessSchema.nullable(),
    listing: listingSchema.nullable(),
  })
  .meta({ id: 'Favourite' });
export type Favourite = z.infer<typeof favouriteSchema>;
