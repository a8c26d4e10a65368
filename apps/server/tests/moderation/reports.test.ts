import { randomUUID } from 'node:crypto';

import { reportSchema, reportTargetTypeSchema } from '@townlane/contract';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestReport } from '@townlane/dev/testing/factories/moderation';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { beforeAll, describe, expect, it } from 'vitest';

import { createContentScenario } from '../support/contentScenario';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const TARGET_TYPES = reportTargetTypeSchema.options;

let scenario;
beforeAll(async () => {
  scenario = await createContentScenario(server);
});

function sendReport(user, targetType, targetId = scenario.ids[targetType]) {
  return user.post('/reports', { targetType, targetId, reason: 'Spam' });
}

describe('POST /reports', () => {
  it.each(TARGET_TYPES)('accepts a report about a %s', async (targetType) => {
    const { body } = await sendReport(scenario.viewer, targetType).expect(201);

    expect(reportSchema.strict().parse(body)).toMatchObject({ targetType, status: 'open' });
  });

  it.each(TARGET_TYPES)('refuses a report about one’s own %s', async (targetType) => {
    const { body } = await sendReport(scenario.author, targetType);

    expect(body.error.code).toBe('own_content');
  });

  it.each(TARGET_TYPES)('answers 404 for a missing %s', async (targetType) => {
    const response = await sendReport(scenario.viewer, targetType, randomUUID());

    expect(response.status).toBe(404);
  });

  it.each(['message', 'quote_request', 'offer_note'])(
    'answers 404 for a stranger’s %s',
    async (targetType) => {
      const response = await sendReport(scenario.moderator, targetType);

      expect(response.status).toBe(404);
    },
  );

  it.each(['story', 'campaign', 'listing'])('answers 404 for an expired %s', async (targetType) => {
    server.clock.advanceTime({ days: 61 });

    const response = await sendReport(await createTestUser(server), targetType);

    expect(response.status).toBe(404);
  });

  it('answers 404 for a draft', async () => {
    const draft = await createTestListing(scenario.author, { status: 'draft' });

    const response = await sendReport(scenario.viewer, 'listing', draft.id);

    expect(response.status).toBe(404);
  });

  it('keeps one open report per user and target under concurrent requests', async () => {
    const reporter = await createTestUser(server);

    const responses = await Promise.all([1, 2, 3].map(() => sendReport(reporter, 'listing')));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it('accepts another report once the first is resolved', async () => {
    const reporter = await createTestUser(server);
    const report = await createTestReport(reporter, 'event', scenario.ids.event);
    await scenario.moderator.post(`/reports/${report.id}/dismiss`).expect(200);

    const response = await sendReport(reporter, 'event');

    expect(response.status).toBe(201);
  });

  it.each([
    ['reason', { reason: '  ' }],
    ['reason', { reason: 'x'.repeat(501) }],
    ['details', { details: 'a\u0000b' }],
    ['targetType', { targetType: 'offers' }],
    ['targetId', { targetId: '12' }],
  ])('names an invalid %s', async (fieldName, overrides) => {
    const input = { targetType: 'listing', targetId: randomUUID(), reason: 'Spam', ...overrides };

    const { body } = await scenario.viewer.post('/reports', input).expect(400);

    expect(Object.keys(body.error.fields)).toEqual([fieldName]);
  });
});
