import { z } from 'zod';

import { createNumberParamSchema } from './schemas';

const EARTH_RADIUS_METERS = 6_371_008.8;
const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;
const PRIVACY_GRID_METERS = 500;
const MIN_NONZERO_DEGREES = 1e-12;

export const MAX_DISTANCE_FROM_CITY_METERS = 100_000;

/** PostgreSQL raises an underflow error when it multiplies a value such as 5e-324. */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < MIN_NONZERO_DEGREES ? 0 : degrees;
}

export const latitudeSchema = z.number().min(-90).max(90).overwrite(flushToZero);
export const longitudeSchema = z.number().min(-180).max(180).overwrite(flushToZero);
export const latitudeParamSchema = createNumberParamSchema(latitudeSchema);
export const longitudeParamSchema = createNumberParamSchema(longitudeSchema);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

type OptionalCoordinates = { lat?: number | null; lng?: number | null };

/** The point of an input whose `lat` and `lng` are optional. */
export function findPoint({ lat, lng }: OptionalCoordinates): Coordinates | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

export function hasPairedCoordinates({ lat, lng }: OptionalCoordinates): boolean {
  return (typeof lat === 'number') === (typeof lng === 'number');
}

export const UNPAIRED_COORDINATES_ISSUE = {
  path: ['lat'],
  error: 'Send both lat and lng, or neither.',
};

export const locationPrecisionSchema = z.enum([
  'address',
  'street',
  'postcode',
  'district',
  'city',
]);
export type LocationPrecision = z.infer<typeof locationPrecisionSchema>;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function roundDegrees(degrees: number, step: number, maxDegrees: number): number {
  const rounded = Number((Math.round(degrees / step) * step).toFixed(5));
  return Math.max(-maxDegrees, Math.min(maxDegrees, rounded));
}

/** Snaps a private location to a grid of about 500 m. */
export function roundCoordinates(point: Coordinates): Coordinates {
  const latitudeStep = PRIVACY_GRID_METERS / METERS_PER_DEGREE;
  const lat = roundDegrees(point.lat, latitudeStep, 90);
  const longitudeStep = latitudeStep / Math.cos(toRadians(lat));
  return { lat, lng: roundDegrees(point.lng, longitudeStep, 180) };
}
