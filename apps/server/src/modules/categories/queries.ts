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

/** The children of a parent, or a leaf itself. */
export async function listLeafCategoryIds(db: Database, categoryId: number): Promise<number[]> {
  const rows = await queryRows<{ id: number }>(
    db,
    'SELECT id FROM categories WHERE parent_id IS NOT NULL AND $1 IN (id, parent_id)',
    [categoryId],
  );
  return rows.map((row) => row.id);
}
