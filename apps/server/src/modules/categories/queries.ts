import type { Category } from '@townlane/contract';

import { queryOptionalRow, queryRows, type Database } from '../../db/query';

const SELECT_CATEGORIES_SQL = `
  SELECT category.id, category.parent_id AS "parentId", category.name, category.icon,
    category.synonyms, coalesce(category.quote_hint, parent.quote_hint) AS "quoteHint"
  FROM categories category
  LEFT JOIN categories parent ON parent.id = category.parent_id`;

/** Every category, each parent before its children. */
export function listCategories(db: Database): Promise<Category[]> {
  return queryRows(db, `${SELECT_CATEGORIES_SQL} ORDER BY category.id`);
}

export function findCategoryById(db: Database, categoryId: number): Promise<Category | null> {
  return queryOptionalRow(db, `${SELECT_CATEGORIES_SQL} WHERE category.id = $1`, [categoryId]);
}
