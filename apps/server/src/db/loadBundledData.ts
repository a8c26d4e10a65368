import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { parse as parseCsv } from 'csv-parse/sync';
import type pg from 'pg';

import { DATA_DIRECTORY } from '../paths';
import { BUNDLED_TABLES, type BundledTable } from './bundledTables';

const BATCH_ROW_COUNT = 2_000;

/** Returns the JSON text of each row. */
function decodeRows(fileName: string, content: Buffer): string[] {
  if (fileName.endsWith('.csv')) {
    return parseCsv(content, { columns: true }).map((row) => JSON.stringify(row));
  }
  return gunzipSync(content).toString().trimEnd().split('\n');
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
  const rows = decodeRows(table.fileName, content);
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    const batch = rows.slice(offset, offset + BATCH_ROW_COUNT);
    await client.query(table.insertSql, [`[${batch.join(',')}]`]);
  }
  await client.query(table.finalizeSql);
}

/** Loads each bundled table whose file has changed. After an error the caller must close `client`. */
export async function loadBundledData(client: pg.Client): Promise<void> {
  await client.query('BEGIN');
  for (const table of BUNDLED_TABLES) await loadTable(client, table);
  await client.query('COMMIT');
}
