import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { parse as parseCsv } from 'csv-parse/sync';
import type pg from 'pg';

import { DATA_DIRECTORY } from '../paths';
import { BUNDLED_TABLES, type BundledTable } from './bundledTables';

const BATCH_ROW_COUNT = 2_000;

/** Yields the JSON text of each row. Decoding line by line keeps the file off the heap. */
function* decodeRows(fileName: string, content: Buffer): Generator<string> {
  if (fileName.endsWith('.csv')) {
    yield* parseCsv(content, { columns: true }).map((row) => JSON.stringify(row));
    return;
  }
  const lines = gunzipSync(content);
  let start = 0;
  for (let end = lines.indexOf('\n'); end !== -1; end = lines.indexOf('\n', start)) {
    yield lines.toString('utf8', start, end);
    start = end + 1;
  }
}

async function loadTable(client: pg.Client, table: BundledTable): Promise<void> {
  const content = await readFile(path.join(DATA_DIRECTORY, table.fileName));
  const { rowCount: changedFileCount } = await client.query(
    `INSERT INTO bundled_files (file_name, checksum)
     VALUES ($1, $2)
     ON CONFLICT (file_name) DO UPDATE SET checksum = excluded.checksum
     WHERE bundled_files.checksum <> excluded.checksum`,
    [table.fileName, createHash('sha256').update(content).digest('hex')],
  );
  if (changedFileCount === 0) return;

  if (table.resetSql) await client.query(table.resetSql);
  const insertRows = (rows: string[]): Promise<unknown> =>
    client.query(table.insertSql, [`[${rows.join(',')}]`]);
  const batch: string[] = [];
  for (const row of decodeRows(table.fileName, content)) {
    batch.push(row);
    if (batch.length === BATCH_ROW_COUNT) await insertRows(batch.splice(0));
  }
  await insertRows(batch);
  await client.query(table.finalizeSql);
}

/** Loads each bundled table whose file has changed. After an error the caller must close `client`. */
export async function loadBundledData(client: pg.Client): Promise<void> {
  await client.query('BEGIN');
  for (const table of BUNDLED_TABLES) await loadTable(client, table);
  await client.query('COMMIT');
}
