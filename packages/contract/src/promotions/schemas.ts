import { z } from 'zod';

import { booleanParamSchema, cityIdParamSchema, pageQuerySchema, uuidSchema } from '../common';

/** The business behind a campaign, a story or an event. */
export const publisherSchema = z
  .object({
    id: uuidSchema,
    ownerId: uuidSchema.nullable(),
    name: z.string(),
    logoUrl: z.string().nullable(),
    categoryName: z.string(),
    categoryIcon: z.string(),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
  })
  .meta({ id: 'Publisher' });
export type Publisher = z.infer<typeof publisherSchema>;

export const cityPromotionsQuerySchema = pageQuerySchema.extend({ cityId: cityIdParamSchema });
export type CityPromotionsQuery = z.infer<typeof cityPromotionsQuerySchema>;

export const businessPromotionsQuerySchema = pageQuerySchema.extend({
  /** For the owner: includes the records that customers do not see, latest first. */
  all: booleanParamSchema.default(false),
});
export type BusinessPromotionsQuery = z.infer<typeof businessPromotionsQuerySchema>;
