import type { Coordinates } from '@townlane/contract';

import { queryRows, type Database } from '../../db/query';
import { getBlockIndex, parseHouseLabel, type HouseNumber } from './houseNumber';
import type { Street } from './queries';

type Position = [lat: number, lng: number];

export interface StreetPoint extends Coordinates {
  /** Empty when unknown. */
  postcode: string;
}

export interface House extends StreetPoint {
  number: HouseNumber;
}

export interface StreetGeometry {
  /** The known houses around the requested number. */
  houses: House[];
  /** Points along the whole street. */
  points: StreetPoint[];
}

interface GeometryRow {
  centerline: Position[];
  blockPoints: StreetPoint[] | null;
  nearestBlocks: { postcode: string; houses: Record<string, Position[]> }[] | null;
}

function toStreetGeometry(row: GeometryRow | undefined): StreetGeometry {
  const houses = (row?.nearestBlocks ?? []).flatMap(({ postcode, houses: positionsByLabel }) =>
    Object.entries(positionsByLabel).flatMap(([label, positions]) =>
      positions.map(([lat, lng]) => ({ lat, lng, postcode, number: parseHouseLabel(label) })),
    ),
  );
  const centerline = (row?.centerline ?? []).map(([lat, lng]) => ({ lat, lng, postcode: '' }));
  return { houses, points: [...centerline, ...(row?.blockPoints ?? [])] };
}

/** Adds to each candidate the geometry of its street around its house number. */
export async function attachGeometries<
  Candidate extends { street: Street; interpretation: { houseNumber: HouseNumber | null } },
>(db: Database, cityId: number, candidates: Candidate[]): Promise<(Candidate & StreetGeometry)[]> {
  if (candidates.length === 0) return [];
  const rows = await queryRows<GeometryRow>(
    db,
    `SELECT street.centerline,
       (
         SELECT json_agg(block)
         FROM (
           SELECT lat, lng, postcode
           FROM address_blocks
           WHERE city_id = $1 AND street_key = street.street_key
           ORDER BY block_index, postcode
         ) block
       ) AS "blockPoints",
       (
         SELECT json_agg(block ORDER BY is_bundled, postcode)
         FROM (
           SELECT postcode, houses, is_bundled
           FROM address_blocks
           WHERE city_id = $1 AND street_key = street.street_key AND target.block_index IS NOT NULL
           ORDER BY abs(block_index - target.block_index)
           FETCH FIRST 3 ROWS WITH TIES
         ) block
       ) AS "nearestBlocks"
     FROM unnest($2::text[], $3::integer[]) WITH ORDINALITY AS target (street_key, block_index)
     JOIN streets street ON street.city_id = $1 AND street.street_key = target.street_key
     ORDER BY target.ordinality`,
    [
      cityId,
      candidates.map(({ street }) => street.key),
      candidates.map(({ interpretation: { houseNumber } }) =>
        houseNumber ? getBlockIndex(houseNumber) : null,
      ),
    ],
  );
  return candidates.map((candidate, index) => ({ ...candidate, ...toStreetGeometry(rows[index]) }));
}

/** Lists the streets of a city that are bundled as lines, with points along each. */
export async function listStreetCenterlines(
  db: Database,
  cityId: number,
): Promise<{ name: string; points: Coordinates[] }[]> {
  const rows = await queryRows<{ name: string; centerline: Position[] }>(
    db,
    `SELECT name, centerline FROM streets WHERE city_id = $1 AND centerline <> '[]' ORDER BY name`,
    [cityId],
  );
  return rows.map(({ name, centerline }) => ({
    name,
    points: centerline.map(([lat, lng]) => ({ lat, lng })),
  }));
}
