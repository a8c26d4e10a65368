import pg from 'pg';
import { beforeAll, describe, expect, it } from 'vitest';

import { ROUTES } from '../../src/routes';
import { setUpTestServer } from '../support/setUpTestServer';
import { forgeCursors } from './corruptions';
import { createFixture, type Fixture } from './fixture';
import { convertToJsonSchema } from './jsonSchema';
import { listMalformedRequests } from './malformedRequests';
import { sendRequests, type FuzzRequest } from './sendRequests';
import { listCandidateRequests, listQueryVariants } from './validRequests';

const server = await setUpTestServer();
let fixture: Fixture;

/** Rolls back instead of committing, so that every request meets the same records. */
function discardWrites() {
  const { query } = pg.Client.prototype;
  pg.Client.prototype.query = function (sql, ...rest) {
    return query.call(
      this,
      sql === 'COMMIT' ? 'SET CONSTRAINTS ALL IMMEDIATE; ROLLBACK' : sql,
      ...rest,
    );
  };
  return () => (pg.Client.prototype.query = query);
}

beforeAll(async () => {
  fixture = await createFixture(server);
  return discardWrites();
});

async function listSuccesses(requests: FuzzRequest[]) {
  return (await sendRequests(server.apiUrl, requests)).filter(({ status }) => status < 400);
}

async function listServerErrors(requests: FuzzRequest[]) {
  return (await sendRequests(server.apiUrl, requests))
    .filter(({ status }) => status >= 500)
    .map(({ status, request }) => `${status} ${JSON.stringify(request)}`);
}

describe.each(ROUTES)('$method $path', (route) => {
  let validResults;

  beforeAll(async () => {
    const results = await sendRequests(server.apiUrl, listCandidateRequests(route, fixture));
    const successes = results.filter(({ status }) => status < 400);
    if (successes.length === 0) {
      const bodies = JSON.stringify(results.map(({ body }) => body));
      throw new Error(`fixture.ts lacks the values for a valid request. Responses: ${bodies}`);
    }
    const variants = successes.flatMap(({ request }) => listQueryVariants(route, request));
    validResults = [...successes, ...(await listSuccesses(variants))];
  });

  it('answers malformed input without a server error', async () => {
    const requests = listMalformedRequests(route, validResults[0].request);

    expect(await listServerErrors(requests)).toEqual([]);
  });

  if (route.response) {
    it('responds with exactly the fields of its schema', () => {
      for (const { body } of validResults) expect(body).toEqual(route.response.parse(body));
    });
  }

  if (convertToJsonSchema(route.query).properties.cursor) {
    it('answers forged cursors without a server error', async () => {
      const pagedResults = validResults.filter(({ body }) => body.nextCursor);
      const resultsByCursor = new Map(
        pagedResults.map((result) => [result.body.nextCursor, result]),
      );
      const requests = [...resultsByCursor.values()].flatMap(({ request, body }) =>
        forgeCursors(body.nextCursor).map((cursor) => ({
          ...request,
          query: { ...request.query, cursor },
        })),
      );

      expect(requests).not.toEqual([]);
      expect(await listServerErrors(requests)).toEqual([]);
    });
  }
});
