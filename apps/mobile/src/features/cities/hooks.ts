import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  citySchema,
  type City,
  type CityListItem,
  type Coordinates,
  type District,
  type Page,
} from '@townlane/contract';

import type { ScopedQueryKey } from '@/api';
import { useApi, usePreference, useRuntime } from '@/runtime';

import { fetchCity, fetchNearestCity, searchCities, searchDistricts } from './api';

/** The root layout shows the city picker, and no route, until a city is chosen. */
export function useCurrentCity(): City {
  const city = usePreference('city');
  if (!city) throw new Error('useCurrentCity was called before a city was chosen');
  return city;
}

export function useSetCurrentCity(): (city: City) => void {
  const { preferencesStore, services } = useRuntime();
  return (city) => {
    services.haptics.playSelection();
    // Parsing drops the extra fields of a list item.
    preferencesStore.setState({ city: citySchema.parse(city) });
  };
}

export function getCityQueryKey(cityId: number): ScopedQueryKey {
  return ['cities', 'detail', cityId];
}

export function useCity(cityId: number): UseQueryResult<City> {
  const api = useApi();
  const currentCity = useCurrentCity();
  return useQuery({
    queryKey: getCityQueryKey(cityId),
    queryFn: () => fetchCity(api, cityId),
    initialData: cityId === currentCity.id ? currentCity : undefined,
    staleTime: Infinity,
  });
}

export function useCitySearch(text: string): UseQueryResult<Page<CityListItem>> {
  const api = useApi();
  return useQuery({
    queryKey: ['cities', 'search', text],
    queryFn: () => searchCities(api, text),
    placeholderData: keepPreviousData,
  });
}

export function useFindNearestCity(): UseMutationResult<City, Error, Coordinates> {
  const api = useApi();
  return useMutation({ mutationFn: (position) => fetchNearestCity(api, position) });
}

export function useDistrictSearch(cityId: number, text: string): UseQueryResult<Page<District>> {
  const api = useApi();
  return useQuery({
    queryKey: ['cities', 'districts', cityId, text],
    queryFn: () => searchDistricts(api, cityId, text),
    placeholderData: keepPreviousData,
  });
}
