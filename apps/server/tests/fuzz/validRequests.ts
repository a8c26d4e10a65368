import { TEST_PNG } from '@townlane/dev/testing/factories/uploads';

import type { Route } from '../../src/http/route';
import type { Fixture } from './fixture';
import { buildSample, convertToJsonSchema, resolveSchema } from './jsonSchema';
import type { FuzzRequest } from './sendRequests';

/** For the routes that the fixture's values do not suit. */
const BODY_OVERRIDES = {
  // A new code for a caller's own address would replace the code that the fixture holds.
  'post /auth/request-code': { email: 'dana@example.com' },
  'post /delete-account': { email: 'marcus@example.com' },
  'post /events': { cityId: undefined },
  'post /listings': { dealType: 'rent', pricePeriod: 'month' },
  'patch /listings/:id': { dealType: 'rent', pricePeriod: 'month' },
  'put /me/push-token': { token: 'device-token' },
};

export function buildMultipartBody(disposition: string, content = TEST_PNG) {
  const head = `--boundary\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  return Buffer.concat([Buffer.from(head), content, Buffer.from('\r\n--boundary--\r\n')]);
}

function listParamCombinations(path: string, { pathValues }: Fixture) {
  const segments = path.split('/');
  let combinations = [{}];
  for (const [index, segment] of segments.entries()) {
    if (!segment.startsWith(':')) continue;
    const values = pathValues[segments[index - 1]] ?? [];
    combinations = combinations.flatMap((params) =>
      values.map((value) => ({ ...params, [segment.slice(1)]: value })),
    );
  }
  return combinations;
}

function buildBody(route: Route, fieldValues) {
  if (route.fileField) return buildMultipartBody(`name="${route.fileField}"; filename="photo"`);
  if (!route.body) return undefined;
  const sample = buildSample(convertToJsonSchema(route.body), fieldValues);
  return { ...sample, ...BODY_OVERRIDES[`${route.method} ${route.path}`] };
}

/** One request with every field for each caller and record. The server decides which are allowed. */
export function listCandidateRequests(route: Route, fixture: Fixture): FuzzRequest[] {
  const contentType = route.fileField
    ? 'multipart/form-data; boundary=boundary'
    : 'application/json';
  return listParamCombinations(route.path, fixture).flatMap((params) =>
    fixture.callers.map(({ token, fieldValues }) => ({
      method: route.method,
      path: route.path,
      params,
      query: buildSample(convertToJsonSchema(route.query), fieldValues),
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': contentType },
      body: buildBody(route, fieldValues),
    })),
  );
}

/** Variants of `request` with one optional query value each, so that every sort order is requested. */
export function listQueryVariants(route: Route, request: FuzzRequest): FuzzRequest[] {
  const { properties, required = [] } = convertToJsonSchema(route.query);
  const baseQuery = Object.fromEntries(
    [...required, 'limit'].map((key) => [key, request.query[key]]),
  );
  return Object.entries(request.query).flatMap(([key, sample]) =>
    (resolveSchema(properties[key]).enum ?? [sample]).map((value) => ({
      ...request,
      query: { ...baseQuery, [key]: value },
    })),
  );
}
