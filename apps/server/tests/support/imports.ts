import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createContext } from '../../src/context';
import { importAddresses, importBusinesses, ImportReport } from '../../src/modules/imports';

/** Writes a file that is deleted when `server` stops, and returns its path. */
export async function writeTestFile(server, content: string | Buffer): Promise<string> {
  const filePath = path.join(server.dependencies.config.mediaDirectory, randomUUID());
  await writeFile(filePath, content);
  return filePath;
}

async function runTestImport(importFile, server, city, content, options?): Promise<string> {
  const report = new ImportReport();
  const filePath = await writeTestFile(server, content);
  await importFile(createContext(server.dependencies), city, filePath, report, options);
  return [...report.formatLines()].join('');
}

/** Imports `content` as an address file, and returns the text of the report. */
export function importTestAddresses(server, city, content: string | Buffer): Promise<string> {
  return runTestImport(importAddresses, server, city, content);
}

/** Imports `content` as a business file, and returns the text of the report. */
export function importTestBusinesses(server, city, content, options = {}): Promise<string> {
  return runTestImport(importBusinesses, server, city, content, options);
}

export async function fetchGeocode(server, cityId: number, address: string) {
  const response = await server.guest.get('/geocode', { cityId, address }).expect(200);
  return response.body;
}

/** The "lat,lng" fields of a point that is about `meters` north of the centre of `city`. */
export function formatPoint(city, meters = 0): string {
  return `${(city.lat + meters / 111_000).toFixed(6)},${city.lng}`;
}

export async function listCityBusinesses(server, city, query = {}) {
  const response = await server.guest.get('/businesses', { cityId: city.id, ...query }).expect(200);
  return response.body.items;
}
