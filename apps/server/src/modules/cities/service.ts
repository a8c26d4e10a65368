import {
  getDistanceMeters,
  isStorableText,
  MAX_DISTANCE_FROM_CITY_METERS,
  type City,
  type CityListItem,
  type CitySearchQuery,
  type Coordinates,
  type District,
  type Page,
  type PlaceSearchQuery,
} from '@townlane/contract';
import { z } from 'zod';

import { ApiError, createFieldError } from '../../ApiError';
import { createPage, parseCursor } from '../../db/pagination';
import type { Database } from '../../db/query';
import { listDistricts } from './districtQueries';
import { findCachedCity } from './findCachedCity';
import { splitFoldedWords } from './foldName';
import { findSurroundingCity, getClosestCity } from './queries';
import { listCities } from './searchQueries';

const cityKeysetSchema = z.tuple([z.int32(), z.boolean(), z.int32(), z.int32()]);
const districtKeysetSchema = z.tuple([z.boolean(), z.string().refine(isStorableText)]);

/** Returns the city that an input names, or throws an error for `fieldName`. */
export async function getCity(db: Database, cityId: number, fieldName = 'cityId'): Promise<City> {
  const city = await findCachedCity(db, cityId);
  if (!city) throw createFieldError(fieldName, 'Choose a city from the list.');
  return city;
}

/** Returns the city that a path names, or throws `not_found`. */
export async function getCityOrNotFound(db: Database, cityId: number): Promise<City> {
  const city = await findCachedCity(db, cityId);
  if (!city) throw new ApiError('not_found');
  return city;
}

export function assertNearCity(city: City, point: Coordinates): void {
  if (getDistanceMeters(city, point) > MAX_DISTANCE_FROM_CITY_METERS) {
    throw createFieldError('lat', `That pin is too far from ${city.name}. Move it closer.`);
  }
}

export async function getCityForLocation(db: Database, point: Coordinates): Promise<City> {
  return (await findSurroundingCity(db, point)) ?? getClosestCity(db, point);
}

export async function searchCities(
  db: Database,
  { q = '', countryCode, cursor, limit }: CitySearchQuery,
): Promise<Page<CityListItem>> {
  const after = parseCursor(cursor, cityKeysetSchema);
  const rows = await listCities(db, { words: splitFoldedWords(q), countryCode }, after, limit + 1);
  const page = createPage(rows, limit, (row) => row.keyset);
  return { ...page, items: page.items.map(({ keyset, ...city }) => city) };
}

export async function searchDistricts(
  db: Database,
  cityId: number,
  { q = '', cursor, limit }: PlaceSearchQuery,
): Promise<Page<District>> {
  const after = parseCursor(cursor, districtKeysetSchema);
  await getCityOrNotFound(db, cityId);
  const rows = await listDistricts(db, cityId, q, after, limit + 1);
  const page = createPage(rows, limit, (row) => row.keyset);
  return { ...page, items: page.items.map(({ keyset, ...district }) => district) };
}
