import type { Context } from '@townlane/server/context';
import { queryRow } from '@townlane/server/db/query';

/** The latest request with `title`. Throws if there is none. */
export function findDemoQuoteRequest(context: Context, title: string): Promise<{ id: string }> {
  return queryRow(
    context.db,
    'SELECT id FROM quote_requests WHERE title = $1 ORDER BY created_at DESC LIMIT 1',
    [title],
  );
}
