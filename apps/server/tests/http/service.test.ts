import { expect, it } from 'vitest';

import { ROUTES } from '../../src/routes';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

it('reports its health', async () => {
  const response = await server.guest.get('/health');

  expect(response.body).toEqual({ status: 'ok' });
});

it('describes every route in the OpenAPI document', async () => {
  const response = await server.guest.get('/openapi.json');

  const operations = Object.values(response.body.paths).flatMap((path) => Object.keys(path));
  expect(operations).toHaveLength(ROUTES.length);
});
