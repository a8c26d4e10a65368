import { EVANSTON_ID } from '@townlane/dev/testing/cityIds';
import { describe, expect, it } from 'vitest';

import { getCity } from '../../src/modules/cities';
import { fetchGeocode, importTestAddresses } from '../support/imports';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

await importTestAddresses(
  server,
  await getCity(server.dependencies.pool, EVANSTON_ID),
  `number,street,postcode,lat,lon
  100,Juniper St,60201,42.01,-87.7
  105,Juniper St,60201,42.0105,-87.7004
  120,Juniper St,60201,42.012,-87.7
  122,Juniper,60201,42.0122,-87.7
  100,Juniper Ave,60201,42.02,-87.7
  108R,Larkspur Rd,60201,42.03,-87.7
  457-471,Larkspur Rd,60201,42.031,-87.7
  18 1/2,Larkspur Rd,60201,42.032,-87.7
  7,North Fifth Street,60201,42.04,-87.7
  7,South Fifth Street,60201,42.045,-87.7
  30a,Mühlenstraße,60201,42.05,-87.7
  1,Station Rd,60201,42.06,-87.7
  1,Station Rd,60202,42.07,-87.7`,
);

describe('geocoding an imported address', () => {
  it.each([
    ['100 Juniper St', 42.01],
    ['100 JUNIPER STREET', 42.01],
    ['Juniper St. 100', 42.01],
    ['100, Juniper St', 42.01],
    ['100 Juniper St, Apt 120', 42.01],
    ['Suite 120, 100 Juniper St', 42.01],
    ['100 Juniper St #120', 42.01],
    ['100 Juniper St, Evanston, IL 60201', 42.01],
    ['100 juniper st evanston illinois 60201 usa', 42.01],
    ['100 Junpier St', 42.01],
    ['100 Juniper Stret', 42.01],
    ['100 JuniperSt', 42.01],
    ['122 Juniper St', 42.0122],
    ['100 Juniper Av.', 42.02],
    ['108r Larkspur', 42.03],
    ['108 R Larkspur Road', 42.03],
    ['457-471 Larkspur Rd', 42.031],
    ['457 – 471 Larkspur Rd', 42.031],
    ['463 Larkspur Rd', 42.031],
    ['18½ Larkspur Rd', 42.032],
    ['7 N. 5th St', 42.04],
    ['Mühlenstraße 30a', 42.05],
    ['muhlenstr.30 A', 42.05],
    ['Mühlen Strasse 30a', 42.05],
    ['Muehlenstrasse 30a', 42.05],
    ['Mühlenstrase 30a', 42.05],
    ['1 Station Rd 60201', 42.06],
    ['1 Station Rd 60202', 42.07],
  ])('locates %j exactly', async (address, expectedLat) => {
    const result = await fetchGeocode(server, EVANSTON_ID, address);

    expect(result).toEqual({ lat: expectedLat, lng: -87.7, precision: 'address' });
  });

  it('interpolates between the known numbers on the same side of the street', async () => {
    const result = await fetchGeocode(server, EVANSTON_ID, '110 Juniper St');

    expect(result).toEqual({ lat: 42.011, lng: -87.7, precision: 'street' });
  });

  it.each([
    ['a number beyond the known ones', '900 Juniper St'],
    ['the other side of a range', '462 Larkspur Rd'],
    ['a number without its letter', '108 Larkspur Rd'],
    ['a name that two street types share', '100 Juniper'],
    ['a name that two directions share', '7 Fifth St'],
    ['a name that two postcodes share', '1 Station Rd'],
    ['the wrong street type', '108R Larkspur Blvd'],
    ['no number', 'Juniper St'],
  ])('reports street precision for %s', async (_, address) => {
    const result = await fetchGeocode(server, EVANSTON_ID, address);

    expect(result.precision).toBe('street');
  });

  it('does not treat another street number as a typo', async () => {
    const result = await fetchGeocode(server, EVANSTON_ID, '7 N 6th St');

    expect(result.precision).toBe('city');
  });
});

describe('suggesting an imported address', () => {
  it('lists first the street that has the house number', async () => {
    const response = await server.guest.get('/geocode/suggestions', {
      cityId: EVANSTON_ID,
      q: '120 jun',
    });

    expect(response.body.items[0]).toEqual({
      address: '120 Juniper St',
      lat: 42.012,
      lng: -87.7,
      precision: 'address',
    });
  });
});
