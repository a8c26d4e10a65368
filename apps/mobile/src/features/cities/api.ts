import type { City, CityListItem, Coordinates, District, Page } from '@townlane/contract';

import type { ApiClient } from '@/api';
import { COUNTRY_CODE } from '@/lib';

export function searchCities(api: ApiClient, text: string): Promise<Page<CityListItem>> {
  return api.get('/cities', text ? { q: text } : { countryCode: COUNTRY_CODE });
}

export function fetchCity(api: ApiClient, cityId: number): Promise<City> {
  return api.get(`/cities/${cityId}`);
}

export function fetchNearestCity(api: ApiClient, position: Coordinates): Promise<City> {
  return api.get('/cities/nearest', position);
}

export function searchDistricts(
  api: ApiClient,
  cityId: number,
  text: string,
): Promise<Page<District>> {
  return api.get(`/cities/${cityId}/districts`, { q: text || undefined, limit: 6 });
}
