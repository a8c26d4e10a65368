import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AddressSuggestion, GeocodeResult } from '@townlane/contract';

import { useDebouncedValue } from '@/lib';
import { useApi } from '@/runtime';

import { geocodeAddress, suggestAddresses } from './api';

// Long enough that the map stays still while the user types.
const GEOCODE_DELAY_MS = 500;
const MIN_SUGGESTION_LENGTH = 2;

/** Has no data until the result for exactly this `address` has arrived. */
export function useGeocode(cityId: number, address: string): UseQueryResult<GeocodeResult> {
  const api = useApi();
  const text = address.trim();
  const isSettled = useDebouncedValue(text, GEOCODE_DELAY_MS) === text;
  return useQuery({
    queryKey: ['geocoding', 'point', cityId, text],
    queryFn: () => geocodeAddress(api, cityId, text),
    enabled: isSettled && text !== '',
  });
}

export function useAddressSuggestions(cityId: number, address: string): AddressSuggestion[] {
  const api = useApi();
  const text = useDebouncedValue(address.trim());
  const isEnabled = text.length >= MIN_SUGGESTION_LENGTH;
  const { data } = useQuery({
    queryKey: ['geocoding', 'suggestions', cityId, text],
    queryFn: () => suggestAddresses(api, cityId, text),
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
  return isEnabled && data ? data.items : [];
}
