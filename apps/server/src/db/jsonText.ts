import type { Page } from '@townlane/contract';
import type { QueryConfig } from 'pg';

import type { Database } from './query';

/** The JSON of a `Value`. A route can return it in place of the value. */
export class JsonText<Value> {
  /** Carries the type only. */
  declare private readonly value: Value;

  constructor(readonly text: string) {}
}

/** Has PostgreSQL serialize the rows. Parsing and serializing a page takes half of a request's CPU. */
export async function queryJsonText<Row>(
  db: Database,
  { name, text, values }: Required<Pick<QueryConfig, 'name' | 'text' | 'values'>>,
): Promise<JsonText<Row[]>> {
  const result = await db.query<{ json: string }>({
    name,
    text: `SELECT row_to_json(item)::text AS json FROM (${text}) item`,
    values,
  });
  return new JsonText(`[${result.rows.map((row) => row.json).join(',')}]`);
}

export function serializePage<Item, Fields extends Omit<Page<Item>, 'items'>>(
  items: JsonText<Item[]>,
  fields: Fields,
): JsonText<Page<Item> & Fields> {
  const fieldsText = JSON.stringify(fields).slice(1, -1);
  return new JsonText(`{"items":${items.text},${fieldsText}}`);
}
