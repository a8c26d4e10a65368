import type { TimeKeyset } from '../../db/pagination';
import type { SqlParameters } from '../../db/query';

interface KeysetOptions {
  timeColumn: string;
  idColumn: string;
  direction: 'ASC' | 'DESC';
  after: TimeKeyset | null;
  rowCount: number;
}

/** The end of a paged statement: the last WHERE condition, ORDER BY and LIMIT. */
export function buildKeysetSql(
  parameters: SqlParameters,
  { timeColumn, idColumn, direction, after, rowCount }: KeysetOptions,
): string {
  const orderSql = `ORDER BY ${timeColumn} ${direction}, ${idColumn} ${direction}
    LIMIT ${parameters.addValue(rowCount)}`;
  if (!after) return orderSql;

  return `AND (${timeColumn}, ${idColumn}) ${direction === 'ASC' ? '>' : '<'}
      (${parameters.addValues(after)})
    ${orderSql}`;
}
