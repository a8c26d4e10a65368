import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createContext } from '../../src/context';
import { importAddresses, ImportReport } from '../../src/modules/imports';

/** Writes a file that is deleted when `server` stops, and returns its path. */
export async function writeTestFile(server, content: string | Buffer): Promise<string> {
  const filePath = path.join(server.dependencies.config.mediaDirectory, randomUUID());
  await writeFile(filePath, content);
  return filePath;
}

/** Imports `content` as an address file, and returns the text of the report. */
export async function importTestAddresses(server, city, content: string | Buffer): Promise<string> {
  const report = new ImportReport();
  const filePath = await writeTestFile(server, content);
  await importAddresses(createContext(server.dependencies), city, filePath, report);
  return [...report.formatLines()].join('');
}

export async function fetchGeocode(server, cityId: number, address: string) {
  const response = await server.guest.get('/geocode', { cityId, address }).expect(200);
  return response.body;
}
