import { z } from 'zod';

import { uuidSchema } from '../common';

export const MAX_FAVOURITES = 1000;

export const favouriteTargetSchema = z.object({
  targetType: z.enum(['business', 'listing']),
  targetId: uuidSchema,
});
export type FavouriteTarget = z.infer<typeof favouriteTargetSchema>;

export const favouriteIdsSchema = z.object({ targetIds: z.array(uuidSchema) });
export type FavouriteIds = z.infer<typeof favouriteIdsSchema>;
