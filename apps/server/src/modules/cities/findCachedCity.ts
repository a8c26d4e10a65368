import type { City } from '@townlane/contract';

import type { Database } from '../../db/query';
import { findCityById } from './queries';

const MAX_CACHED_CITY_COUNT = 5_000;

// Cities are bundled, so they change only with a new release.
const cachedCities = new Map<number, City>();

export async function findCachedCity(db: Database, cityId: number): Promise<City | null> {
  const cachedCity = cachedCities.get(cityId);
  if (cachedCity) return cachedCity;

  const city = await findCityById(db, cityId);
  if (cachedCities.size >= MAX_CACHED_CITY_COUNT) cachedCities.clear();
  if (city) cachedCities.set(cityId, city);
  return city;
}
