import type { Category, Page } from '@townlane/contract';

import type { ApiClient } from '@/api';

export async function fetchCategories(api: ApiClient): Promise<Category[]> {
  const page = await api.get<Page<Category>>('/categories');
  return page.items;
}
