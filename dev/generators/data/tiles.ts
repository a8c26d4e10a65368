import { readdirSync, readFileSync } from 'node:fs';

import { VectorTile } from '@mapbox/vector-tile';
import type { Coordinates } from '@townlane/contract';
import Pbf from 'pbf';

import { unprojectPoint } from '../../map/webMercator';

export interface TileFeature {
  properties: Record<string, string | number | boolean>;
  /** The feature's lines or rings. A point is a line with one vertex. */
  lines: Coordinates[][];
}

/** Yields the features of one layer from every tile of an OpenStreetMap tile set. */
export function* readTileFeatures(tileSetName: string, layerName: string): Generator<TileFeature> {
  const directoryUrl = new URL(
    `real-world/${tileSetName}/`,
    import.meta.resolve('@mapbox/mvt-fixtures/package.json'),
  );
  for (const fileName of readdirSync(directoryUrl).sort()) {
    const [zoom = 0, column = 0, row = 0] = fileName.split(/\D/).map(Number);
    const tile = new VectorTile(new Pbf(readFileSync(new URL(fileName, directoryUrl))));
    const layer = tile.layers[layerName];
    if (!layer) continue;

    for (let index = 0; index < layer.length; index += 1) {
      const feature = layer.feature(index);
      const lines = feature
        .loadGeometry()
        .map((line) =>
          line.map(({ x, y }) =>
            unprojectPoint(
              (column + x / layer.extent) / 2 ** zoom,
              (row + y / layer.extent) / 2 ** zoom,
            ),
          ),
        );
      yield { properties: feature.properties, lines };
    }
  }
}

/** Rounds to five decimals, which is about one meter. */
export function toPosition({ lat, lng }: Coordinates): [lat: number, lng: number] {
  return [Number(lat.toFixed(5)), Number(lng.toFixed(5))];
}
