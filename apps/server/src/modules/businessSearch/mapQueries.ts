import type { Bounds, BusinessCluster } from '@townlane/contract';

import { queryOptionalRow, queryRows, SqlParameters, type Database } from '../../db/query';
import { MAX_CELL_COUNT, type CellSize } from './clusters';
import { buildFilterSql, type BusinessFilter } from './filter';

const BOUNDS_COLUMNS = 'max(lat) AS north, min(lat) AS south, max(lng) AS east, min(lng) AS west';

export function findMatchBounds(db: Database, filter: BusinessFilter): Promise<Bounds | null> {
  const parameters = new SqlParameters();
  return queryOptionalRow(
    db,
    `SELECT ${BOUNDS_COLUMNS}
     FROM businesses
     WHERE ${buildFilterSql(filter, parameters)}
     HAVING count(*) > 0`,
    parameters.values,
  );
}

/** One cluster for each grid cell that has a match. */
export function listGridCells(
  db: Database,
  filter: BusinessFilter,
  cellSize: CellSize,
): Promise<BusinessCluster[]> {
  const parameters = new SqlParameters();
  const filterSql = buildFilterSql(filter, parameters);
  // The LIMIT removes no cell. It tells the planner how few there are.
  return queryRows(
    db,
    `SELECT cell.lat, cell.lng, cell.count,
       json_build_object('north', north, 'south', south, 'east', east, 'west', west) AS bounds,
       (
         SELECT json_build_object('id', id, 'name', name, 'ratingAvg', rating_avg)
         FROM businesses
         WHERE cell.count = 1 AND lat = cell.lat AND lng = cell.lng AND ${filterSql}
       ) AS business
     FROM (
       SELECT sum(lat) / count(*) AS lat, sum(lng) / count(*) AS lng, count(*), ${BOUNDS_COLUMNS}
       FROM businesses
       WHERE ${filterSql}
       GROUP BY floor(lat / ${parameters.addValue(cellSize.latDegrees)}),
         floor(lng / ${parameters.addValue(cellSize.lngDegrees)})
       LIMIT ${MAX_CELL_COUNT}
     ) cell
     ORDER BY cell.lat, cell.lng`,
    parameters.values,
  );
}
