import {
  getDistanceMeters,
  roundCoordinates,
  type Business,
  type City,
  type Coordinates,
  type GeocodeResult,
} from '@townlane/contract';

import type { Database } from '../../db/query';
import { assertNearCity, findNearestDistrict } from '../cities';
import { geocodeAddress } from '../geocoding';

const SAME_POINT_TOLERANCE_METERS = 2;

export type BusinessLocation = Pick<Business, 'lat' | 'lng' | 'locationPrecision' | 'district'>;

interface LocationInput {
  address: string;
  pin: Coordinates | null;
  travelsToCustomers: boolean;
}

function isSamePoint(first: Coordinates, second: Coordinates): boolean {
  return getDistanceMeters(first, second) <= SAME_POINT_TOLERANCE_METERS;
}

/** A pin is exact only if the owner placed it: one left on the geocoder's guess is that guess. */
function selectPoint(geocoded: GeocodeResult, pin: Coordinates | null): GeocodeResult {
  if (!pin) return geocoded;
  return { ...pin, precision: isSamePoint(pin, geocoded) ? geocoded.precision : 'address' };
}

function obscurePoint(point: GeocodeResult): GeocodeResult {
  return {
    ...roundCoordinates(point),
    precision: point.precision === 'city' ? 'city' : 'district',
  };
}

async function createLocation(
  db: Database,
  city: City,
  exactPoint: GeocodeResult,
  travelsToCustomers: boolean,
): Promise<BusinessLocation> {
  assertNearCity(city, exactPoint);
  // The district comes from the stored point, so that it reveals nothing about a rounded one.
  const point = travelsToCustomers ? obscurePoint(exactPoint) : exactPoint;
  const district =
    point.precision === 'city' ? null : await findNearestDistrict(db, city.id, point);
  return {
    lat: point.lat,
    lng: point.lng,
    locationPrecision: point.precision,
    district: district?.name ?? null,
  };
}

export async function locateBusiness(
  db: Database,
  city: City,
  { address, pin, travelsToCustomers }: LocationInput,
): Promise<BusinessLocation> {
  const point = selectPoint(await geocodeAddress(db, city, address), pin);
  return createLocation(db, city, point, travelsToCustomers);
}

/** Keeps the stored point and its precision unless `input` makes them obsolete. */
export function relocateBusiness(
  db: Database,
  city: City,
  stored: Business,
  input: LocationInput,
): Promise<BusinessLocation> {
  if (input.pin && !isSamePoint(input.pin, stored)) return locateBusiness(db, city, input);

  const hasNewAddress = input.address !== stored.address || city.id !== stored.cityId;
  const isExactPinConfirmed = input.pin !== null && stored.locationPrecision === 'address';
  const stopsTravelling = stored.travelsToCustomers && !input.travelsToCustomers;
  if (stopsTravelling || (hasNewAddress && !isExactPinConfirmed)) {
    return locateBusiness(db, city, { ...input, pin: null });
  }

  const point = { lat: stored.lat, lng: stored.lng, precision: stored.locationPrecision };
  return createLocation(db, city, point, input.travelsToCustomers);
}
