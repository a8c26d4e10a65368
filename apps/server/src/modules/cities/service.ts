import {
  getDistanceMeters,
  MAX_DISTANCE_FROM_CITY_METERS,
  type City,
  type Coordinates,
} from '@townlane/contract';

import { createFieldError } from '../../ApiError';
import type { Database } from '../../db/query';
import { findCityById } from './queries';

/** Returns the city that an input names, or throws an error for `fieldName`. */
export async function getCity(db: Database, cityId: number, fieldName = 'cityId'): Promise<City> {
  const city = await findCityById(db, cityId);
  if (!city) throw createFieldError(fieldName, 'Choose a city from the list.');
  return city;
}

export function assertNearCity(city: City, point: Coordinates): void {
  if (getDistanceMeters(city, point) > MAX_DISTANCE_FROM_CITY_METERS) {
    throw createFieldError('lat', `That pin is too far from ${city.name}. Move it closer.`);
  }
}
