import { CHICAGO_ID } from '@townlane/dev/testing/cityIds';
import { expect, it } from 'vitest';

import { ROUTES } from '../../src/routes';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

it('reports its health', async () => {
  const response = await server.guest.get('/health');

  expect(response.body).toEqual({ status: 'ok' });
});

it('keeps its responses out of the phone’s HTTP cache', async () => {
  const response = await server.guest.get('/categories');

  expect(response.headers['cache-control']).toBe('no-store');
});

it('describes every route in the OpenAPI document', async () => {
  const response = await server.guest.get('/openapi.json');

  const operations = Object.values(response.body.paths).flatMap((path) => Object.keys(path));
  expect(operations).toHaveLength(ROUTES.length);
});

it.each([
  `/businesses?cityId=${CHICAGO_ID}&q=&categoryId=&openNow=&minRating=&lat=&lng=&sort=&limit=`,
  `/listings?cityId=${CHICAGO_ID}&q=&kind=&dealType=&minPrice=&jobType=&currency=&sort=&cursor=`,
  `/events?cityId=${CHICAGO_ID}&from=&to=`,
])('reads the empty parameters of %s as absent', async (path) => {
  expect((await server.guest.get(path)).status).toBe(200);
});
