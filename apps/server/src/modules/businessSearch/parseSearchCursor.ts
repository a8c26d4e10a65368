import { uuidSchema, type BusinessSort } from '@townlane/contract';
import { z } from 'zod';

import { parseCursor } from '../../db/pagination';
import type { SortPosition } from './listQueries';

type SearchKeyset = SortPosition & { offset: number };

function createKeysetSchema(sort: BusinessSort, sortValue: z.ZodNumber): z.ZodType<SearchKeyset> {
  return z.object({ sort: z.literal(sort), sortValue, id: uuidSchema, offset: z.int32().min(0) });
}

const KEYSET_SCHEMAS = {
  relevance: createKeysetSchema('relevance', z.int32().min(0)),
  rating: createKeysetSchema('rating', z.int32()),
  distance: createKeysetSchema('distance', z.number()),
  newest: createKeysetSchema('newest', z.int().min(0).max(Date.UTC(9999))),
};

export function parseSearchCursor(
  cursor: string | undefined,
  sort: BusinessSort,
): SearchKeyset | null {
  return parseCursor(cursor, KEYSET_SCHEMAS[sort]);
}
