import type { Category } from '@townlane/contract';

import { createFieldError } from '../../ApiError';
import type { Database } from '../../db/query';
import { selectCategories } from './queries';

const UNKNOWN_CATEGORY_MESSAGE = 'Choose a category from the list.';

// Categories are bundled, so they change only with a new release.
let cachedCategories: Category[] | undefined;

/** Every category, each parent before its children. */
export async function listCategories(db: Database): Promise<Category[]> {
  cachedCategories ??= await selectCategories(db);
  return cachedCategories;
}

/** Returns the second-level category that an input names, or throws an error for `categoryId`. */
export async function getLeafCategory(db: Database, categoryId: number): Promise<Category> {
  const category = (await listCategories(db)).find(({ id }) => id === categoryId);
  if (!category) throw createFieldError('categoryId', UNKNOWN_CATEGORY_MESSAGE);
  if (category.parentId === null) {
    throw createFieldError('categoryId', 'Choose a more specific category.');
  }
  return category;
}

/** Returns the leaves that a filter on `categoryId` covers, or throws an error for that field. */
export async function getLeafCategoryIds(db: Database, categoryId: number): Promise<number[]> {
  const leafIds = (await listCategories(db))
    .filter(
      ({ id, parentId }) => parentId === categoryId || (id === categoryId && parentId !== null),
    )
    .map(({ id }) => id);
  if (leafIds.length === 0) throw createFieldError('categoryId', UNKNOWN_CATEGORY_MESSAGE);
  return leafIds;
}
