import type { Coordinates } from '@townlane/contract';

import type { SqlParameters } from './query';

interface NearestOptions {
  /** A table with the columns `id` and `point`, and its WHERE clause. */
  matchesSql: string;
  origin: Coordinates;
  after: { chord: number; id: string } | null;
  /** How many rows precede the page. It affects only the query plan. */
  offset: number;
  rowCount: number;
}

/** Selects the `id` and `chord` of one page of rows, the nearest to `origin` first. */
export function buildNearestSql(options: NearestOptions, parameters: SqlParameters): string {
  const { matchesSql, origin, after, offset, rowCount } = options;
  const chordSql = `point <-> to_unit_vector(${parameters.addValues([origin.lat, origin.lng])})`;
  const keysetSql = after
    ? `AND (${chordSql}, id) > (${parameters.addValues([after.chord, after.id])})`
    : '';
  const rowCountSql = parameters.addValue(rowCount);
  // A GiST index orders by distance alone, so WITH TIES keeps every row that shares the last point.
  // Its scan restarts at the origin on each page. The inner limit tells the planner that cost.
  return `SELECT id, chord
    FROM (
      SELECT id, chord
      FROM (
        SELECT id, ${chordSql} AS chord
        FROM ${matchesSql} ${keysetSql}
        ORDER BY chord FETCH FIRST ${parameters.addValue(offset + rowCount)} ROWS WITH TIES
      ) scanned
      ORDER BY chord FETCH FIRST ${rowCountSql} ROWS WITH TIES
    ) nearest
    ORDER BY chord, id
    LIMIT ${rowCountSql}`;
}
