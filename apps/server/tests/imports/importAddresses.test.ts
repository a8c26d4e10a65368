import { gzipSync } from 'node:zlib';

import { beforeEach, describe, expect, it } from 'vitest';

import { getCity } from '../../src/modules/cities';
import { fetchGeocode, importTestAddresses } from '../support/imports';
import { setUpTestServer } from '../support/setUpTestServer';

const BOSTON_ID = 4930956;
const HEADER = 'LON,LAT,NUMBER,STREET,CITY,POSTCODE';
const ROW = '-71.06,42.36,12,JUNIPER ST,BOSTON,02108';
const EXPECTED_RESULT = { lat: 42.36, lng: -71.06, precision: 'address' };
const FEATURE = JSON.stringify({
  type: 'Feature',
  properties: { number: 12, street: 'Juniper St', city: null, postcode: '02108' },
  geometry: { type: 'Point', coordinates: [-71.06, 42.36] },
});

const server = await setUpTestServer();
const { pool } = server.dependencies;
const city = await getCity(pool, BOSTON_ID);

const importText = (content) => importTestAddresses(server, city, content);
const importRows = (...rows) => importText([HEADER, ...rows].join('\n'));
const geocodeText = (address) => fetchGeocode(server, BOSTON_ID, address);

beforeEach(() => pool.query('TRUNCATE streets, address_blocks'));

describe('reading an address file', () => {
  it.each([
    ['a clean CSV', `${HEADER}\n${ROW}\n`],
    ['a BOM and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['CR line ends', `${HEADER}\r${ROW}\r`],
    ['semicolons and decimal commas', 'lon;lat;number;street\n-71,06;42,36;12;Juniper St'],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['a title and blank rows', `Addresses, "final"\n\n${HEADER}\n,,,,,\n\n${ROW}\n\n`],
    [
      'header synonyms',
      '"Street Name", house_number ,Latitude,Longitude\nJuniper St,12,42.36,-71.06',
    ],
    ['a blank city', `${HEADER}\n${ROW.replace('BOSTON', '')}`],
    ['a district as the city', `${HEADER}\n${ROW.replace('BOSTON', 'Jamaica Plain')}`],
    ['GeoJSON lines', `${FEATURE}\n`],
    ['GeoJSON lines below a title', `# Addresses\n${FEATURE}`],
    ['GeoJSON lines with a BOM, CRLF and blank lines', `\uFEFF\r\n${FEATURE}\r\n\r\n`],
  ])('imports the address from %s', async (_, content) => {
    const report = await importText(content);

    expect(report).toBe(
      'Rows read: 1\nRows imported: 1\nNew or moved addresses: 1\nRows skipped: 0\n',
    );
    expect(await geocodeText('12 Juniper St')).toEqual(EXPECTED_RESULT);
  });

  it.each([
    ['is empty', '', 'The file is empty.'],
    ['has no header', ROW, 'Found no header row'],
    ['lacks a column', 'lon,lat,street\n-71.06,42.36,Juniper St', 'lacks these columns: number'],
    ['is Latin-1', Buffer.from(`${HEADER}\n${ROW}\n-71,42,1,Café St`, 'latin1'), 'not UTF-8'],
    ['is gzipped', gzipSync(FEATURE), 'Unpack an archive'],
    [
      'is a FeatureCollection',
      `{"type":"FeatureCollection","features":[${FEATURE}]}`,
      'GeoJSON lines',
    ],
    ['ends inside a quote', `${HEADER}\n${ROW}\n-71,42,1,"Oak St\n${ROW}`, 'line 3 opens a quote'],
    [
      'has a stray quote',
      `${HEADER}\n-71,42,1,"Oak St\n-71,42,2,"Elm St"\n`,
      'line 2 opens a quote',
    ],
  ])('names the cause when the file %s', async (_, content, expectedMessage) => {
    await expect(importText(content)).rejects.toThrow(expectedMessage);
  });

  it('imports nothing when an error follows many valid rows', async () => {
    const rows = [...Array(5000).fill(ROW), '-71,42,1,"Oak St'];

    await expect(importRows(...rows)).rejects.toThrow('line 5002');

    expect(await geocodeText('12 Juniper St')).toHaveProperty('precision', 'city');
  });
});

describe('skipping rows', () => {
  it.each([
    ['-71.1,42.37,1,Oak St,Cambridge,', 'names another city ("Cambridge")'],
    ['-74,40.7,1,Oak St,,', 'over 100 km from Boston'],
    ['42.36,-71.06,1,Oak St,,', 'latitude and longitude are swapped'],
    [',,1,Oak St,,', 'no coordinates'],
    ['775000,2955000,1,Oak St,,', 'coordinates are not decimal degrees'],
    ['-71.06,42.36,,Oak St,,', 'no house number'],
    ['-71.06,42.36,1,,,', 'no street'],
    ['-71.06,42.36,1,???,,', 'no street'],
    ['-71,06,42,36,1,Oak St,Boston,02108', 'more fields than the header'],
  ])('reports %j as %s', async (row, expectedReason) => {
    const report = await importRows(ROW, row);

    expect(report).toContain(`Skipped line 3: ${expectedReason}`);
  });

  it('counts titles, blank lines and quoted line breaks in a line number', async () => {
    const lines = ['Title', HEADER, '', '-71,42,1,"Oak', 'St",,', '-71,42,,Elm St,,'];

    const report = await importText(lines.join('\r\n'));

    expect(report).toContain('Skipped line 6: no house number');
  });

  it.each([
    [FEATURE.slice(0, 40), 'not valid JSON'],
    [FEATURE.replace('Point', 'Polygon'), 'not a GeoJSON Point feature'],
  ])('reports the GeoJSON line %j as %s', async (line, expectedReason) => {
    const report = await importText(`${FEATURE}\n${line}`);

    expect(report).toContain(`Skipped line 2: ${expectedReason}`);
  });
});

describe('storing addresses', () => {
  it('changes nothing on a second run', async () => {
    await importRows(ROW);

    const report = await importRows(ROW);

    expect(report).toContain('New or moved addresses: 0');
  });

  it('keeps the addresses of an earlier file', async () => {
    await importRows(ROW);

    await importRows('-71.061,42.361,14,Juniper Street,,02108');

    expect(await geocodeText('12 Juniper St')).toEqual(EXPECTED_RESULT);
  });

  it('moves an address that a later file corrects', async () => {
    await importRows(ROW.replace('42.36', '42.3'));

    await importRows(ROW);

    expect(await geocodeText('12 Juniper St')).toEqual(EXPECTED_RESULT);
  });

  it('merges the units of one building', async () => {
    await importRows(ROW.replace('42.36', '42.3601'), ROW.replace('42.36', '42.3599'));

    expect(await geocodeText('12 Juniper St')).toEqual(EXPECTED_RESULT);
  });

  it('restores the leading zero of a ZIP code', async () => {
    await importRows(ROW.replace('02108', '2108'), '-71.06,42.365,12,Juniper St,,2114');

    expect(await geocodeText('12 Juniper St 02108')).toEqual(EXPECTED_RESULT);
  });

  it('adds a postcode that is not bundled', async () => {
    await importRows(ROW.replace('02108', '00001'));

    const result = await geocodeText('5 Unlisted Rd, 00001');

    expect(result).toEqual({ ...EXPECTED_RESULT, precision: 'postcode' });
  });

  it('suggests an upper-case street name in title case', async () => {
    await importRows(ROW);

    const response = await server.guest.get('/geocode/suggestions', {
      cityId: BOSTON_ID,
      q: '12 j',
    });

    expect(response.body.items[0].address).toBe('12 Juniper St');
  });
});
