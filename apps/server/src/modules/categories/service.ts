import type { Category } from '@townlane/contract';

import { createFieldError } from '../../ApiError';
import type { Database } from '../../db/query';
import { findCategoryById, listLeafCategoryIds } from './queries';

const UNKNOWN_CATEGORY_MESSAGE = 'Choose a category from the list.';

/** Returns the second-level category that an input names, or throws an error for `categoryId`. */
export async function getLeafCategory(db: Database, categoryId: number): Promise<Category> {
  const category = await findCategoryById(db, categoryId);
  if (!category) throw createFieldError('categoryId', UNKNOWN_CATEGORY_MESSAGE);
  if (category.parentId === null) {
    throw createFieldError('categoryId', 'Choose a more specific category.');
  }
  return category;
}

/** Returns the leaves that a filter on `categoryId` covers, or throws an error for that field. */
export async function getLeafCategoryIds(db: Database, categoryId: number): Promise<number[]> {
  const leafIds = await listLeafCategoryIds(db, categoryId);
  if (leafIds.length === 0) throw createFieldError('categoryId', UNKNOWN_CATEGORY_MESSAGE);
  return leafIds;
}
