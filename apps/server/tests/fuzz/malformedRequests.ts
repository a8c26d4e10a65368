import { TEST_PNG } from '@townlane/dev/testing/factories/uploads';

import type { Route } from '../../src/http/route';
import { corruptParts, corruptValue } from './corruptions';
import { convertToJsonSchema } from './jsonSchema';
import type { FuzzRequest } from './sendRequests';
import { buildMultipartBody } from './validRequests';

const READ_HEADERS = [
  { Authorization: 'Bearer \xff' },
  { Range: 'bytes=999999-' },
  { 'If-Match': '"other"' },
];
const BODY_HEADERS = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=utf-99' },
  { 'Content-Type': 'application/x-www-form-urlencoded' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': 'multipart/form-data; boundary=other' },
  { 'Content-Encoding': 'gzip' },
  { 'Idempotency-Key': '\xff' },
];
const RAW_BODIES = ['{"a":', '{"__proto__":{"a":1}}', '['.repeat(40_000) + ']'.repeat(40_000)];

function listMultipartBodies(fileField: string, validBody: Buffer) {
  const disposition = `name="${fileField}"; filename="photo"`;
  return [
    ...[0, 20, 100, -4].map((end) => validBody.subarray(0, end)),
    // Two files: the first body loses the end marker of its last boundary.
    Buffer.concat([validBody.subarray(0, validBody.lastIndexOf('--boundary--')), validBody]),
    ...[0, 8, 40, 70].map((end) => buildMultipartBody(disposition, TEST_PNG.subarray(0, end))),
    ...[
      'filename="photo"',
      'name=""',
      'name="other"; filename="photo"',
      'name="a[4294967294][__proto__]"',
      `name="${fileField}"`,
      `name="${fileField}"; filename="\0"`,
    ].map((other) => buildMultipartBody(other)),
  ];
}

function listBodies(route: Route, validBody: unknown) {
  if (route.fileField) return listMultipartBodies(route.fileField, validBody);
  if (!route.body) return [];
  return [
    ...corruptValue(validBody, convertToJsonSchema(route.body)),
    ...RAW_BODIES.map((text) => Buffer.from(text)),
  ];
}

/** Returns copies of the valid `request`, each with one corrupted part. */
export function listMalformedRequests(route: Route, request: FuzzRequest): FuzzRequest[] {
  const changes = [
    ...corruptParts(request.params, convertToJsonSchema(route.params)).map((params) => ({
      params,
    })),
    ...corruptParts(request.query, convertToJsonSchema(route.query)).map((query) => ({ query })),
    ...listBodies(route, request.body).map((body) => ({ body })),
    ...(request.body ? BODY_HEADERS : READ_HEADERS).map((header) => ({
      headers: { ...request.headers, ...header },
    })),
  ];
  return changes.map((change) => ({ ...request, ...change }));
}
