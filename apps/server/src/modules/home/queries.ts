import type { Home } from '@townlane/contract';

import { queryRows, type Database } from '../../db/query';

export function listTopLevelCategories(db: Database): Promise<Home['categories']> {
  return queryRows(db, 'SELECT id, name, icon FROM categories WHERE parent_id IS NULL ORDER BY id');
}
