import { listingFiltersSchema, type ListingFilters } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** The filter state. It starts from the route's query parameters, and restarts when they change. */
export function useListingFilters(): [ListingFilters, (filters: ListingFilters) => void] {
  const linkedFilters = listingFiltersSchema.safeParse(useLocalSearchParams()).data ?? {};
  const linkKey = JSON.stringify(linkedFilters);
  const [state, setState] = useState({ linkKey, filters: linkedFilters });

  const filters = state.linkKey === linkKey ? state.filters : linkedFilters;
  return [filters, (newFilters) => setState({ linkKey, filters: newFilters })];
}
