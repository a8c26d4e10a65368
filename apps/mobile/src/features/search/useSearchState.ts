import { businessSortSchema, categoryIdParamSchema } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { z } from 'zod';

import { DEFAULT_FILTERS, type BusinessFilters } from './filters';

const searchParamsSchema = z.object({
  tab: z.enum(['businesses', 'listings']).catch('businesses'),
  categoryId: categoryIdParamSchema.nullable().catch(null),
  sort: businessSortSchema.nullable().catch(null),
});

export type SearchTab = z.infer<typeof searchParamsSchema>['tab'];

/** With text in the query box, `suggestions` shows the list too. */
export type SearchView = 'suggestions' | 'list' | 'map';

interface SearchState {
  tab: SearchTab;
  view: SearchView;
  filters: BusinessFilters;
  setTab: (tab: SearchTab) => void;
  setView: (view: SearchView) => void;
  updateFilters: (changes: Partial<BusinessFilters>) => void;
}

/** Starts from the route's parameters, and ignores malformed ones. Its functions are stable. */
export function useSearchState(): SearchState {
  const { tab: initialTab, categoryId, sort } = searchParamsSchema.parse(useLocalSearchParams());
  const [tab, setTab] = useState(initialTab);
  const [view, setView] = useState<SearchView>(categoryId || sort ? 'list' : 'suggestions');
  const [filters, setFilters] = useState<BusinessFilters>({
    ...DEFAULT_FILTERS,
    categoryId,
    sort: sort ?? DEFAULT_FILTERS.sort,
  });

  const updateFilters = useCallback((changes: Partial<BusinessFilters>) => {
    setFilters((current) => ({ ...current, ...changes }));
    setView((current) => (current === 'suggestions' ? 'list' : current));
  }, []);

  return { tab, view, filters, setTab, setView, updateFilters };
}
