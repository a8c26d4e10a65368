import { expect, it } from 'vitest';

import { createSearchCity } from '../support/searchCity';
import { setUpTestServer } from '../support/setUpTestServer';

const LABASA_FIJI_ID = 2204582;

const server = await setUpTestServer();

async function createClusteredCity() {
  const searchCity = await createSearchCity(server);
  await searchCity.addBusiness({ name: 'Near one', offset: [0, 0] });
  await searchCity.addBusiness({ name: 'Near two', offset: [0.001, 0.001] });
  const farBusiness = await searchCity.addBusiness({ name: 'Far', offset: [0.1, 0.1] });
  return { ...searchCity, farBusiness };
}

it('clusters close businesses and pins a distant one at its own point', async () => {
  const { fetchMap, farBusiness } = await createClusteredCity();
  const { id, lat, lng } = farBusiness;

  expect((await fetchMap()).items).toMatchObject([
    { count: 2, business: null },
    { count: 1, lat, lng, business: { id, name: 'Far', ratingAvg: null } },
  ]);
});

it('reports the extent of the results', async () => {
  const { city, fetchMap, farBusiness } = await createClusteredCity();

  expect((await fetchMap()).bounds).toEqual({
    south: city.lat,
    west: city.lng,
    north: farBusiness.lat,
    east: farBusiness.lng,
  });
});

it('splits a cluster in a viewport of its own bounds', async () => {
  const { fetchMap } = await createClusteredCity();
  const [cluster] = (await fetchMap()).items;

  const { items } = await fetchMap(cluster?.bounds);

  expect(items.map(({ business }) => business?.name)).toEqual(['Near one', 'Near two']);
});

it('lists the businesses that share a point through their cluster’s bounds', async () => {
  const { addBusiness, fetchMap, listNames } = await createSearchCity(server);
  await addBusiness({ name: 'Elsewhere', offset: [0.1, 0] });
  for (const name of ['Suite 1', 'Suite 2']) await addBusiness({ name, offset: [0.0123, 0.0456] });
  const [cluster] = (await fetchMap()).items;

  expect((await listNames(cluster?.bounds)).sort()).toEqual(['Suite 1', 'Suite 2']);
});

it.each([
  ['crosses the antimeridian', { north: -16, south: -17, west: 179.5, east: -179.5 }],
  ['covers the world', { north: 90, south: -90, west: -180, east: 180 }],
])('counts each business once in a viewport that %s', async (_description, viewport) => {
  const { addBusiness, fetchMap } = await createSearchCity(server, LABASA_FIJI_ID);
  const name = `Dive ${viewport.north}`;
  await addBusiness({ name, lat: -16.5, lng: 179.8 });
  await addBusiness({ name, lat: -16.5, lng: -179.95 });

  const { items } = await fetchMap({ ...viewport, q: name });

  expect(items.map((cluster) => cluster.count)).toEqual([1, 1]);
});

it('has no clusters and no bounds in an empty city', async () => {
  const { fetchMap } = await createSearchCity(server);

  expect(await fetchMap()).toEqual({ items: [], bounds: null, correctedQuery: null });
});
