import type { Category } from '@townlane/contract';

import { queryRows, type Database } from '../../db/query';

export function selectCategories(db: Database): Promise<Category[]> {
  return queryRows(
    db,
    `SELECT category.id, category.parent_id AS "parentId", category.name, category.icon,
       category.synonyms, coalesce(category.quote_hint, parent.quote_hint) AS "quoteHint"
     FROM categories category
     LEFT JOIN categories parent ON parent.id = category.parent_id
     ORDER BY category.id`,
  );
}
