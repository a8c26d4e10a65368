import type { Pool, QueryResultRow } from 'pg';

/** A pool, or the client of an open transaction. */
export type Database = Pick<Pool, 'query'>;

export async function queryRows<Row extends QueryResultRow>(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const result = await db.query<Row>(sql, values);
  return result.rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row | null> {
  const [row] = await queryRows<Row>(db, sql, values);
  return row ?? null;
}

export async function queryRow<Row extends QueryResultRow>(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, sql, values);
  if (!row) throw new Error(`Expected one row, received none from: ${sql}`);
  return row;
}

/** Collects the values of a statement whose conditions vary. */
export class SqlParameters {
  readonly values: unknown[] = [];

  /** Returns the placeholder of `value`, such as `$3`. */
  addValue(value: unknown): string {
    this.values.push(value);
    return `$${this.values.length}`;
  }

  /** Returns the placeholders of `values`, such as `$3, $4`. */
  addValues(values: unknown[]): string {
    return values.map((value) => this.addValue(value)).join(', ');
  }
}
