import { timestampSchema, uuidSchema, type Page } from '@townlane/contract';
import { z } from 'zod';

import { ApiError } from '../ApiError';

/** The keyset of a list ordered by a time and an id. PostgreSQL rejects some ISO 8601 offsets. */
export const timeKeysetSchema = z.tuple([timestampSchema.endsWith('Z'), uuidSchema]);
export type TimeKeyset = z.infer<typeof timeKeysetSchema>;

/** Decodes a cursor into its keyset. A cursor is client input, so `schema` must bound each value. */
export function parseCursor<Keyset>(
  cursor: string | undefined,
  schema: z.ZodType<Keyset>,
): Keyset | null {
  if (!cursor) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_cursor');
  }
}

/** Builds a page from the result of a query for `limit + 1` rows. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getKeyset: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };

  const nextCursor = Buffer.from(JSON.stringify(getKeyset(lastItem))).toString('base64url');
  return { items, nextCursor };
}
