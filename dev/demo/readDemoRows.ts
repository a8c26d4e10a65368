import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { ROOT_DIRECTORY } from '../paths';

/** Reads a pipe-delimited table. `filePath` is relative to dev/demo. */
export function readDemoRows<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const text = readFileSync(path.join(ROOT_DIRECTORY, 'dev/demo', filePath));
  return z.array(rowSchema).parse(parse(text, { columns: true, delimiter: '|' }));
}
