import { listingFiltersSchema, type ListingFilters } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useCurrentCity } from '@/features/cities';

/** The filter state. It starts from the route's query parameters, and restarts when they change. */
export function useListingFilters(): [ListingFilters, (filters: ListingFilters) => void] {
  const { currency } = useCurrentCity();
  const linkedFilters = listingFiltersSchema.safeParse(useLocalSearchParams()).data ?? {};
  const linkKey = JSON.stringify(linkedFilters);
  const [filters, setFilters] = useState(linkedFilters);
  const [previous, setPrevious] = useState({ linkKey, currency });

  if (previous.linkKey !== linkKey) {
    setPrevious({ linkKey, currency });
    setFilters(linkedFilters);
  } else if (previous.currency !== currency) {
    // A price range in the last city's currency would hide nearly every listing of this one.
    setPrevious({ linkKey, currency });
    setFilters({ ...filters, minPrice: undefined, maxPrice: undefined, currency: undefined });
  }
  return [filters, setFilters];
}
