import { z } from 'zod';

import { categoryIdSchema } from '../common';

export const categorySchema = z
  .object({
    id: categoryIdSchema,
    /** Null for a top-level category. Businesses and quote requests take a leaf. */
    parentId: categoryIdSchema.nullable(),
    name: z.string(),
    /** The name of an illustration in the app. */
    icon: z.string(),
    synonyms: z.array(z.string()),
    /** What to describe in a quote request: the category's own hint, else its parent's. */
    quoteHint: z.string(),
  })
  .meta({ id: 'Category' });
export type Category = z.infer<typeof categorySchema>;
