import {
  getDistanceMeters,
  type Coordinates,
  type GeocodeResult,
  type LocationPrecision,
} from '@townlane/contract';

import { findMinimum, findNearestPoint, getCentroid, interpolatePoint } from './geometry';
import type { House, StreetGeometry, StreetPoint } from './geometryQueries';
import { isInRange, type HouseNumber } from './houseNumber';
import type { Area } from './queries';

// Points with one address that are further apart than this are different places.
const MAX_SITE_RADIUS_METERS = 100;
// Neighbouring numbers that are further apart than this are on different streets of one name.
const MAX_INTERPOLATION_METERS = 3_000;
const MAX_POSTCODE_RADIUS_METERS = 4_000;
const COORDINATE_DECIMALS = 6;

export function createResult(point: Coordinates, precision: LocationPrecision): GeocodeResult {
  return {
    lat: Number(point.lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(point.lng.toFixed(COORDINATE_DECIMALS)),
    precision,
  };
}

/** Keeps the points that carry the area's postcode or, when none does, that are near its centre. */
function filterByPostcode<Point extends StreetPoint>(points: Point[], area: Area | null): Point[] {
  if (!area?.postcode) return points;
  const pointsInPostcode = points.filter((point) => point.postcode === area.postcode);
  if (pointsInPostcode.length > 0) return pointsInPostcode;
  return points.filter((point) => getDistanceMeters(point, area) <= MAX_POSTCODE_RADIUS_METERS);
}

/** Locates a known house. The precision is `street` when several places have that number. */
export function locateHouse(
  houses: House[],
  number: HouseNumber,
  area: Area | null,
): GeocodeResult | null {
  const labelMatches = houses.filter((house) => house.number.label === number.label);
  const rangeMatches = houses.filter(
    (house) => isInRange(number, house.number) || isInRange(house.number, number),
  );
  const matches = filterByPostcode(labelMatches.length > 0 ? labelMatches : rangeMatches, area);
  const centroid = getCentroid(matches);
  const isOneSite = matches.every(
    (house) => getDistanceMeters(house, centroid) <= MAX_SITE_RADIUS_METERS,
  );
  const house = findNearestPoint(matches, isOneSite ? centroid : (area ?? centroid));
  return house ? createResult(house, isOneSite ? 'address' : 'street') : null;
}

function findNearestNumber(houses: House[], value: number): House | undefined {
  return findMinimum(houses, (house) => Math.abs(house.number.value - value));
}

/** Returns undefined unless `houses` has numbers on both sides of `value`. */
export function interpolateHouse(houses: House[], value: number): Coordinates | undefined {
  const nearest = findNearestNumber(houses, value);
  if (!nearest || nearest.number.value === value) return nearest;

  const offset = value - nearest.number.value;
  const housesBeyond = houses.filter(
    (house) =>
      Math.sign(house.number.value - value) === Math.sign(offset) &&
      getDistanceMeters(house, nearest) <= MAX_INTERPOLATION_METERS,
  );
  const next = findNearestNumber(housesBeyond, value);
  return (
    next && interpolatePoint(nearest, next, offset / (next.number.value - nearest.number.value))
  );
}

function estimateHouse(houses: House[], value: number): Coordinates | undefined {
  const sameSideHouses = houses.filter((house) => (house.number.value - value) % 2 === 0);
  return (
    interpolateHouse(sameSideHouses, value) ??
    interpolateHouse(houses, value) ??
    findNearestNumber(houses, value)
  );
}

/** Returns null when the street does not reach the postcode of `area`. */
export function locateOnStreet(
  { houses, points }: StreetGeometry,
  number: HouseNumber | null,
  area: Area | null,
): GeocodeResult | null {
  const knownHouse = number && locateHouse(houses, number, area);
  if (knownHouse) return knownHouse;

  const estimate = number && estimateHouse(filterByPostcode(houses, area), number.value);
  const localPoints = filterByPostcode(points, area);
  const point = estimate ?? findNearestPoint(localPoints, area ?? getCentroid(localPoints));
  return point ? createResult(point, 'street') : null;
}
