import { getDistanceMeters, type Coordinates } from '@townlane/contract';
import {
  createStreetRow,
  findNearestPoint,
  getCentroid,
  interpolatePoint,
  type StreetRow,
} from '@townlane/server/modules/geocoding';

import { CHICAGO_ID } from '../../testing/cityIds';
import type { CityDistrict } from './classifyPlaces';
import type { Postcode } from './postcodes';
import { readTileFeatures, toPosition } from './tiles';

const POINT_SPACING_METERS = 100;

/** Returns evenly spaced points along `line`, starting with its first vertex. */
function sampleLine(line: Coordinates[]): Coordinates[] {
  const points: Coordinates[] = [];
  let offsetMeters = 0;
  for (const [index, from] of line.entries()) {
    const to = line[index + 1] ?? from;
    const lengthMeters = getDistanceMeters(from, to);
    for (; offsetMeters < lengthMeters; offsetMeters += POINT_SPACING_METERS) {
      points.push(interpolatePoint(from, to, offsetMeters / lengthMeters));
    }
    offsetMeters -= lengthMeters;
  }
  return points;
}

export function createChicagoStreetRows(postcodes: Postcode[]): object[] {
  const streets = new Map<string, { row: StreetRow; points: Coordinates[] }>();
  for (const { properties, lines } of readTileFeatures('chicago', 'road_label')) {
    const row = createStreetRow(String(properties.name ?? ''));
    if (!row || properties.class === 'ferry') continue;
    const street = streets.get(row.street_key) ?? { row, points: [] };
    street.points.push(...lines.flatMap(sampleLine));
    streets.set(row.street_key, street);
  }

  // The tiles include suburbs, whose "Randolph St" would take the place of "W Randolph St".
  const localPostcodes = postcodes.filter(({ postcode }) => postcode.startsWith('60'));
  const isInChicago = (point: Coordinates): boolean =>
    findNearestPoint(localPostcodes, point)?.placeName === 'Chicago';
  return [...streets.values()]
    .filter(({ points }) => points.some(isInChicago))
    .map(({ row, points }) => ({
      city_id: CHICAGO_ID,
      ...row,
      centerline: points.map(toPosition),
    }));
}

export function readChicagoDistricts(): CityDistrict[] {
  return [...readTileFeatures('chicago', 'place_label')]
    .filter(({ properties }) => properties.type === 'neighbourhood')
    .map(({ properties, lines }) => ({
      cityId: CHICAGO_ID,
      name: String(properties.name),
      ...getCentroid(lines.flat()),
    }));
}
