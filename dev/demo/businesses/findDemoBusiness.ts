import type { Context } from '@townlane/server/context';
import { queryRow } from '@townlane/server/db/query';

import { CHICAGO_ID } from '../../testing/cityIds';

interface DemoBusiness {
  id: string;
  ownerId: string;
}

/** Throws unless Chicago has a business called `name`. */
export function findDemoBusiness(context: Context, name: string): Promise<DemoBusiness> {
  return queryRow(
    context.db,
    `SELECT id, owner_id AS "ownerId"
     FROM businesses
     WHERE city_id = $1 AND name = $2 AND owner_id IS NOT NULL
     ORDER BY created_at
     LIMIT 1`,
    [CHICAGO_ID, name],
  );
}
