import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Category } from '@townlane/contract';

import { useApi } from '@/runtime';

import { fetchCategories } from './api';

export function useCategories(): UseQueryResult<Category[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['categories'],
    queryFn: () => fetchCategories(api),
    staleTime: Infinity,
  });
}

export function useCategory(categoryId: number | null | undefined): Category | undefined {
  return useCategories().data?.find((category) => category.id === categoryId);
}
