import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { constants, gzipSync } from 'node:zlib';

import { DATA_DIRECTORY } from '@townlane/server/paths';

import { createChicagoStreetRows, readChicagoDistricts } from './chicago';
import { createCityRow, createDistrictRows } from './cityRows';
import { classifyPlaces } from './classifyPlaces';
import { readMontevideoData } from './montevideo';
import { readPlaces } from './places';
import { readUsPostcodes } from './postcodes';

/** Writes gzipped JSON Lines. The keys of each row are the column names of its table. */
function writeTable(tableName: string, rows: object[]): void {
  const text = rows.map((row) => `${JSON.stringify(row)}\n`).join('');
  const content = gzipSync(text, { level: constants.Z_BEST_COMPRESSION });
  writeFileSync(path.join(DATA_DIRECTORY, `${tableName}.jsonl.gz`), content);
  console.log(`${tableName}: ${rows.length} rows, ${Math.round(content.length / 1024)} KiB`);
}

const { cities, districts } = classifyPlaces(readPlaces());
const postcodes = readUsPostcodes();
const montevideo = readMontevideoData();

writeTable('cities', cities.map(createCityRow));
writeTable(
  'districts',
  createDistrictRows([...montevideo.districts, ...districts, ...readChicagoDistricts()]),
);
writeTable('streets', [...createChicagoStreetRows(postcodes), ...montevideo.streetRows]);
writeTable('address_blocks', montevideo.blockRows);
writeTable(
  'postcodes',
  postcodes.map(({ postcode, lat, lng }) => ({ country_code: 'US', postcode, lat, lng })),
);
