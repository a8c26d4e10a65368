import {
  getDistanceMeters,
  MAX_DISTANCE_FROM_CITY_METERS,
  type City,
  type Coordinates,
} from '@townlane/contract';

import type { Rejection } from './ImportReport';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

export const COORDINATE_HEADER_NAMES = {
  lat: ['lat', 'latitude', 'y'],
  lng: ['lng', 'lon', 'long', 'longitude', 'x'],
};

/** A coordinate is below 1,000, so its comma is a decimal separator. Returns NaN when invalid. */
function parseDegrees(text: string): number {
  const decimalText = text.normalize('NFKC').replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : Number.NaN;
}

/** Reads a row's coordinates, which must be within 100 km of `city`. */
export function parsePoint(city: City, latText: string, lngText: string): Coordinates | Rejection {
  if (latText === '' || lngText === '') return { reason: 'no coordinates' };

  const lat = parseDegrees(latText);
  const lng = parseDegrees(lngText);
  const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  const isNearCity = (point: Coordinates): boolean =>
    getDistanceMeters(city, point) <= MAX_DISTANCE_FROM_CITY_METERS;

  if (isValid && isNearCity({ lat, lng })) return { lat, lng };
  if (isNearCity({ lat: lng, lng: lat })) return { reason: 'latitude and longitude are swapped' };
  if (!isValid) {
    return { reason: 'coordinates are not decimal degrees', value: `${latText} ${lngText}` };
  }
  return { reason: `over ${MAX_DISTANCE_FROM_CITY_METERS / 1000} km from ${city.name}` };
}
