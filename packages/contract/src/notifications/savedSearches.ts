import { z } from 'zod';

import { timestampSchema, uuidSchema } from '../common';
import { listingSearchSchema, type ListingSearch } from '../listings';

export const MAX_SAVED_SEARCHES = 20;

export const savedSearchSchema = z
  .object({
    id: uuidSchema,
    search: listingSearchSchema,
    cityName: z.string(),
    cityCurrency: z.string(),
    hasAlerts: z.boolean(),
    /** The matches published after `seenAt`, counted up to MAX_BADGE_COUNT + 1. */
    newMatchCount: z.int(),
    seenAt: timestampSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'SavedSearch' });
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const updateSavedSearchSchema = z.object({ hasAlerts: z.boolean() });

/** Removes what does not affect the matches, so that equivalent searches are equal. */
export function normalizeSearch(search: ListingSearch): ListingSearch {
  const hasPriceRange = (search.minPrice ?? search.maxPrice) !== undefined;
  return {
    ...search,
    q: search.q?.trim().replace(/\s+/g, ' ') || undefined,
    currency: hasPriceRange ? search.currency : undefined,
    sort: undefined,
  };
}

/** Equal for two searches that differ only in sort, spacing or letter case. */
export function getSearchKey(search: ListingSearch): string {
  const normalizedSearch = normalizeSearch(search);
  return JSON.stringify(normalizedSearch, Object.keys(normalizedSearch).sort()).toLowerCase();
}
