import { uuidSchema, type BusinessSort } from '@townlane/contract';
import { z } from 'zod';

import { parseCursor } from '../../db/pagination';
import type { SortPosition } from './listQueries';

const SORT_VALUE_SCHEMAS: Record<BusinessSort, z.ZodNumber> = {
  relevance: z.int32().min(0),
  rating: z.int32(),
  distance: z.number(),
  newest: z.int().min(0).max(Date.UTC(9999)),
};

export function parseSearchCursor(
  cursor: string | undefined,
  sort: BusinessSort,
): (SortPosition & { offset: number }) | null {
  const keysetSchema = z.object({
    sort: z.literal(sort),
    sortValue: SORT_VALUE_SCHEMAS[sort],
    id: uuidSchema,
    offset: z.int32().min(0),
  });
  return parseCursor(cursor, keysetSchema);
}
