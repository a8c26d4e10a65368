import { z } from 'zod';

import { businessSchema } from '../businesses';
import { campaignSchema } from '../campaigns';
import { categorySchema } from '../categories';
import { citySchema, nearbyCitySchema } from '../cities';
import { cityEventSchema } from '../events';
import { listingSchema } from '../listings';
import { storyGroupSchema } from '../stories';

const emptyCitySchema = z.object({
  openRequestCount: z.int(),
  nearbyCities: z.array(nearbyCitySchema),
});
export type EmptyCity = z.infer<typeof emptyCitySchema>;

export const homeSchema = z
  .object({
    city: citySchema,
    storyGroups: z.array(storyGroupSchema),
    /** The top-level categories. */
    categories: z.array(categorySchema.pick({ id: true, name: true, icon: true })),
    campaigns: z.array(campaignSchema),
    topRatedBusinesses: z.array(businessSchema),
    events: z.array(cityEventSchema),
    listings: z.array(listingSchema),
    /** Set only for a city without businesses. */
    emptyCity: emptyCitySchema.nullable(),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof homeSchema>;
