import { TEST_PNG } from '@townlane/dev/testing/factories/uploads';
import { expect, it } from 'vitest';

import { ROUTES } from '../../src/routes';
import { setUpTestServer } from '../support/setUpTestServer';
import { createAccessScenario, fillPath } from './accessScenario';
import { CALLER_NAMES } from './callers';
import { READ_CASES } from './readCases';
import { WRITE_CASES } from './writeCases';

// The owner comes last, because their request may delete the record.
const CALL_ORDER = ['guest', 'stranger', 'moderator', 'owner'];
const CASES = [...READ_CASES, ...WRITE_CASES];
const ROUTE_BY_ENDPOINT = new Map(
  ROUTES.map((route) => [`${route.method.toUpperCase()} ${route.path}`, route]),
);

const server = await setUpTestServer();
const readScenario = await createAccessScenario(server);

async function fetchStatuses(route, scenario, input, idName) {
  const statusByCaller = {};
  for (const callerName of CALL_ORDER) {
    const request = scenario[callerName][route.method](
      fillPath(route.path, scenario, idName),
      input,
    );
    if (route.fileField) request.attach(route.fileField, TEST_PNG, 'photo');
    statusByCaller[callerName] = (await request).status;
  }
  return CALLER_NAMES.map((callerName) => statusByCaller[callerName]);
}

it('has exactly one case for each endpoint', () => {
  const endpoints = CASES.map(([endpoint]) => endpoint);

  expect(endpoints.sort()).toEqual([...ROUTE_BY_ENDPOINT.keys()].sort());
});

it.for(CASES)(
  '%s answers a guest, a stranger, the owner and a moderator with %j',
  async ([endpoint, expectedStatuses, buildInput, idName]) => {
    const route = ROUTE_BY_ENDPOINT.get(endpoint);
    const scenario = route.method === 'get' ? readScenario : await createAccessScenario(server);

    const statuses = await fetchStatuses(route, scenario, buildInput?.(scenario), idName);

    expect(statuses).toEqual(expectedStatuses);
  },
);
