import type { Bounds } from '@townlane/contract';

import { queryRows, SqlParameters, type Database } from '../../db/query';
import type { GridCell } from './clusters';
import { buildFilterSql, type BusinessFilter } from './filter';

// On a phone in portrait, a cell of this grid is about as large as a marker.
const COLUMN_COUNT = 7;
const ROW_COUNT = 16;
// About a metre. It keeps the cells of a viewport without extent from having zero size.
const MIN_CELL_DEGREES = 0.00001;
// An upper bound that allows for partial cells at the edges and at the antimeridian.
const MAX_CELL_COUNT = (COLUMN_COUNT + 3) * (ROW_COUNT + 2);

const BOUNDS_COLUMNS = 'max(lat) AS north, min(lat) AS south, max(lng) AS east, min(lng) AS west';

// Cells that look square on a Mercator map.
const CELL_SIZE_SQL = `
  SELECT lat_degrees AS "latDegrees", lat_degrees / lng_scale AS "lngDegrees"
  FROM extent,
    cosd((north + south) / 2) AS lng_scale,
    greatest(
      (north - south) / ${ROW_COUNT},
      (east - west + CASE WHEN east < west THEN 360 ELSE 0 END) * lng_scale / ${COLUMN_COUNT},
      ${MIN_CELL_DEGREES}
    ) AS lat_degrees`;

/** The viewport or, without one, the extent of the matches. */
function buildExtentSql(bounds: Bounds | undefined, parameters: SqlParameters): string {
  if (!bounds) return `SELECT ${BOUNDS_COLUMNS} FROM matches`;

  const edges = [bounds.north, bounds.south, bounds.east, bounds.west];
  return `SELECT ${edges.map((edge) => `${parameters.addValue(edge)}::float8`).join(', ')}`;
}

/** One cluster for each grid cell that has a match. */
export function listGridCells(db: Database, filter: BusinessFilter): Promise<GridCell[]> {
  const parameters = new SqlParameters();
  const filterSql = buildFilterSql(filter, parameters);
  // The LIMIT removes no cell. It tells the planner how few there are.
  return queryRows(
    db,
    `WITH matches AS (SELECT lat, lng FROM businesses WHERE ${filterSql}),
       extent (north, south, east, west) AS (${buildExtentSql(filter.bounds, parameters)}),
       cell_size AS (${CELL_SIZE_SQL})
     SELECT cell.lat, cell.lng, cell.count, (SELECT to_json(cell_size) FROM cell_size) AS size,
       json_build_object('north', north, 'south', south, 'east', east, 'west', west) AS bounds,
       (
         SELECT json_build_object('id', id, 'name', name, 'ratingAvg', rating_avg)
         FROM businesses
         WHERE cell.count = 1 AND lat = cell.lat AND lng = cell.lng AND ${filterSql}
       ) AS business
     FROM (
       SELECT sum(lat) / count(*) AS lat, sum(lng) / count(*) AS lng, count(*), ${BOUNDS_COLUMNS}
       FROM matches
       GROUP BY floor(lat / (SELECT "latDegrees" FROM cell_size)),
         floor(lng / (SELECT "lngDegrees" FROM cell_size))
       LIMIT ${MAX_CELL_COUNT}
     ) cell
     ORDER BY cell.lat, cell.lng`,
    parameters.values,
  );
}
