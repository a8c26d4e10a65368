import type { Category } from '@townlane/contract';

import { createFieldError } from '../../ApiError';
import type { Database } from '../../db/query';
import { findCategoryById } from './queries';

/** Returns the second-level category that an input names, or throws an error for `categoryId`. */
export async function getLeafCategory(db: Database, categoryId: number): Promise<Category> {
  const category = await findCategoryById(db, categoryId);
  if (!category) throw createFieldError('categoryId', 'Choose a category from the list.');
  if (category.parentId === null) {
    throw createFieldError('categoryId', 'Choose a more specific category.');
  }
  return category;
}
