import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { beforeEach, describe, expect, it } from 'vitest';

import { runAdminCommand } from '../support/adminCommand';
import {
  formatPoint,
  importTestAddresses,
  importTestBusinesses,
  listCityBusinesses,
  writeTestFile,
} from '../support/imports';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
let city;
beforeEach(async () => {
  city = await server.allocateCity();
});

function buildFile(overrides = {}) {
  const row = { name: 'Blue Door', category: 'cafe', lat: city.lat, lng: city.lng, ...overrides };
  const fields = Object.values(row).map((value) => `"${value}"`);
  return `${Object.keys(row).join()}\n${fields.join()}\n`;
}

async function importRow(overrides = {}, options = {}) {
  const report = await importTestBusinesses(server, city, buildFile(overrides), options);
  const [business] = await listCityBusinesses(server, city);
  return { report, business };
}

describe('an imported row', () => {
  it('becomes an unclaimed business with the credit of its source', async () => {
    const { business } = await importRow({}, { attribution: 'City register' });

    expect(business).toMatchObject({
      name: 'Blue Door',
      ownerId: null,
      isVerified: false,
      locationPrecision: 'address',
      attribution: 'City register',
    });
  });

  it('is found by a misspelled search', async () => {
    await importRow({ name: 'Marigold' });

    expect(await listCityBusinesses(server, city, { q: 'marigolt' })).toHaveLength(1);
  });

  it.each([
    ['CAFÉS', 'Cafés'],
    ['plumbers', 'Plumbing'],
    ['Bars & Pubs', 'Bars and pubs'],
    ['amenity=fast_food', 'Fast food'],
    ['second_hand', 'Clothing'],
    ['unknown;bakery', 'Bakeries'],
    ['car', 'Car dealers'],
  ])('maps the category %s', async (category, expectedName) => {
    const { business } = await importRow({ category });

    expect(business.categoryName).toBe(expectedName);
  });

  it.each([
    ['phone', '(312) 555-0142', '+13125550142'],
    ['phone', '+1 312 555 0142; +1 312 555 0143', '+13125550142'],
    ['phone', '3125550142.0', '+13125550142'],
    ['phone', '3.1255501E+09', null],
    ['website', 'example.com', 'https://example.com'],
    ['website', 'javascript:alert(1)', null],
    ['address', 'Oak Street , 60614', 'Oak Street, 60614'],
    ['address', 'Blue Door, Oak Street', 'Oak Street'],
    ['hours', 'Apr-Oct 10:00-18:00', null],
  ])('normalizes the %s "%s"', async (column, value, expectedValue) => {
    const { business } = await importRow({ [column]: value });

    expect(business[column]).toBe(expectedValue);
  });

  it.each([
    ['LOGAN SQUARE', 'Logan Square'],
    ['Ward 1', 'Wicker Park'],
  ])('resolves the district "%s" to %s', async (district, expectedDistrict) => {
    const { body: chicago } = await server.guest.get(`/cities/${CHICAGO_ID}`);
    const row = { name: district, district, lat: 41.90322, lng: -87.66781 };

    await importTestBusinesses(server, chicago, buildFile(row));

    const businesses = await listCityBusinesses(server, chicago);
    expect(businesses.find(({ name }) => name === district).district).toBe(expectedDistrict);
  });

  it('stores weekly hours', async () => {
    const { business } = await importRow({ opening_hours: 'Mo 08:00-16:00' });

    expect(business.hours).toMatchObject({ mon: [{ open: '08:00', close: '16:00' }], tue: [] });
  });

  it('is described by its cuisine without a description', async () => {
    const { business } = await importRow({ cuisine: 'greek;ice_cream' });

    expect(business.description).toBe('Cuisine: Greek, Ice cream');
  });

  it.each([
    ['12 Oak St', 'address'],
    ['9 Unknown Rd', 'city'],
  ])('geocodes "%s" with the precision %s', async (address, expectedPrecision) => {
    await importTestAddresses(
      server,
      city,
      `number,street,lat,lng\n12,Oak St,${formatPoint(city)}`,
    );

    const { business } = await importRow({ address, lat: '', lng: '' });

    expect(business.locationPrecision).toBe(expectedPrecision);
  });

  it.each([
    [{ name: '' }, 'no name'],
    [{ name: 'x'.repeat(101) }, 'name is not 2 to 100 characters long'],
    [{ category: 'spaceport' }, 'unknown category ("spaceport")'],
    [{ lat: '', lng: '' }, 'no address or coordinates'],
    [{ lat: 5, lng: 5 }, 'over 100 km from'],
  ])('is skipped with its line and reason: %o', async (overrides, expectedReason) => {
    const { report, business } = await importRow(overrides);

    expect(report).toContain(`Skipped line 2: ${expectedReason}`);
    expect(business).toBeUndefined();
  });
});

describe('a business file', () => {
  it('is read as a spreadsheet saves it', async () => {
    const point = formatPoint(city).replace(',', ';').replaceAll('.', ',');
    const content = `\uFEFFShops\r\n\r\nBusiness Name;TYPE;Latitude;Lon\r\n;;;\r\nBlue Door;cafe;${point}\r\n`;

    await importTestBusinesses(server, city, content);

    expect(await listCityBusinesses(server, city)).toMatchObject([
      { name: 'Blue Door', lng: city.lng },
    ]);
  });

  it('imports nothing when a later row cannot be read', async () => {
    const content = `${buildFile()}"Red Door,cafe,${formatPoint(city)}\n`;

    await expect(importTestBusinesses(server, city, content)).rejects.toThrow('line 3');
    expect(await listCityBusinesses(server, city)).toEqual([]);
  });

  it('names a missing column', async () => {
    const result = importTestBusinesses(server, city, 'name,address\nBlue Door,12 Oak St');

    await expect(result).rejects.toThrow('lacks these columns: category');
  });

  it('is reported but not stored with --dry-run', async () => {
    const filePath = await writeTestFile(server, buildFile());

    const { stdout } = await runAdminCommand(server, [
      'import-businesses',
      filePath,
      `--city=${city.id}`,
      '--dry-run',
    ]);

    expect(stdout).toContain('New businesses: 1');
    expect(await listCityBusinesses(server, city)).toEqual([]);
  });
});
