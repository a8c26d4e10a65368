import { getDistanceMeters, type Coordinates } from '@townlane/contract';
import {
  createStreetRow,
  findNearestPoint,
  getBlockIndex,
  getCentroid,
  parseHouseNumber,
  type HouseNumber,
} from '@townlane/server/modules/geocoding';

import { MONTEVIDEO_ID } from '../../testing/cityIds';
import type { CityDistrict } from './classifyPlaces';
import { readTileFeatures, toPosition } from './tiles';

// A shop and the entrance of its building are separate features with one address.
const MIN_LOCATION_SPACING_METERS = 100;

interface Block {
  streetKey: string;
  blockIndex: number;
  locationsByLabel: Map<string, Coordinates[]>;
}

interface MontevideoData {
  streetRows: object[];
  blockRows: object[];
  districts: CityDistrict[];
}

function addHouse(
  blocks: Map<string, Block>,
  streetKey: string,
  number: HouseNumber,
  point: Coordinates,
): void {
  const blockIndex = getBlockIndex(number);
  const blockKey = `${streetKey}:${blockIndex}`;
  const block: Block = blocks.get(blockKey) ?? {
    streetKey,
    blockIndex,
    locationsByLabel: new Map(),
  };
  blocks.set(blockKey, block);

  const locations = block.locationsByLabel.get(number.label) ?? [];
  if (locations.every((other) => getDistanceMeters(other, point) >= MIN_LOCATION_SPACING_METERS)) {
    block.locationsByLabel.set(number.label, [...locations, point]);
  }
}

function createBlockRow({ streetKey, blockIndex, locationsByLabel }: Block): object {
  const points = [...locationsByLabel.values()].flat();
  const centroid = getCentroid(points);
  const [lat, lng] = toPosition(findNearestPoint(points, centroid) ?? centroid);
  const houses = Object.fromEntries(
    [...locationsByLabel].map(([label, locations]) => [label, locations.map(toPosition)]),
  );
  return {
    city_id: MONTEVIDEO_ID,
    street_key: streetKey,
    block_index: blockIndex,
    houses,
    lat,
    lng,
  };
}

export function readMontevideoData(): MontevideoData {
  const streetRows = new Map<string, object>();
  const blocks = new Map<string, Block>();
  const districts: CityDistrict[] = [];

  for (const { properties, lines } of readTileFeatures('osm-qa-montevideo', 'osm')) {
    const point = getCentroid(lines.flat());
    if (
      properties.name &&
      (properties.place === 'suburb' || properties.place === 'neighbourhood')
    ) {
      districts.push({ cityId: MONTEVIDEO_ID, name: String(properties.name), ...point });
    }

    const street = createStreetRow(String(properties['addr:street'] ?? ''));
    if (!street) continue;
    // One entrance can list several numbers: "839,841".
    for (const numberText of String(properties['addr:housenumber'] ?? '').split(/[,;]/)) {
      const number = parseHouseNumber(numberText);
      if (!number) continue;
      addHouse(blocks, street.street_key, number, point);
      // The municipal records have the official spelling.
      if (!streetRows.has(street.street_key) || 'mvdgis:padron' in properties) {
        streetRows.set(street.street_key, { city_id: MONTEVIDEO_ID, ...street, centerline: [] });
      }
    }
  }
  return {
    streetRows: [...streetRows.values()],
    blockRows: [...blocks.values()].map(createBlockRow),
    districts,
  };
}
