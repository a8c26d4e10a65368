import { z } from 'zod';

import { createNumberParamSchema } from './schemas';

const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

/** Counting stops one past this value, and the app then shows "1,000+". */
export const MAX_EXACT_COUNT = 1000;

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: createNumberParamSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
