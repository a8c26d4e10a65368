import type { AddressSuggestion, GeocodeResult, Page } from '@townlane/contract';

import type { ApiClient } from '@/api';

const SUGGESTION_COUNT = 4;

export function geocodeAddress(
  api: ApiClient,
  cityId: number,
  address: string,
): Promise<GeocodeResult> {
  return api.get('/geocode', { cityId, address });
}

export function suggestAddresses(
  api: ApiClient,
  cityId: number,
  text: string,
): Promise<Page<AddressSuggestion>> {
  return api.get('/geocode/suggestions', { cityId, q: text, limit: SUGGESTION_COUNT });
}
