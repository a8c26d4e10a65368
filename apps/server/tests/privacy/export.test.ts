import { dataExportSchema } from '@townlane/contract';
import { describe, expect, it } from 'vitest';

import { EXPORT_QUERIES } from '../../src/modules/privacy/exportQueries';
import { createFullAccount, listUserTables } from '../support/fullAccount';
import { setUpTestServer } from '../support/setUpTestServer';

// They hold only short-lived copies of rows that are exported.
const UNEXPORTED_TABLES = ['idempotency_keys', 'notification_deliveries'];

const server = await setUpTestServer();
const { author, viewer, texts } = await createFullAccount(server);
const response = await author.get('/me/export').expect(200);

describe('GET /me/export', () => {
  it('reads every table that refers to users', async () => {
    const sql = Object.values(EXPORT_QUERIES).join(' ');

    const tableNames = await listUserTables(server);

    const unreadTables = tableNames.filter(
      (name) => !new RegExp(`(FROM|JOIN) ${name}\\b`).test(sql),
    );
    expect(unreadTables.sort()).toEqual(UNEXPORTED_TABLES);
  });

  it('fills every list for an account that has one of everything', () => {
    const { records } = dataExportSchema.parse(response.body);

    expect(Object.keys(records).filter((name) => records[name].length === 0)).toEqual([]);
  });

  it.each(Object.keys(texts))('holds the text of the %s', (type) => {
    expect(response.text).toContain(texts[type]);
  });

  it('names its fields in camelCase', () => {
    expect(response.body.records.listings[0]).toHaveProperty('photoUrls');
  });

  it.each([
    ['another user’s message', 'My own words'],
    ['who reported the user', viewer.id],
    ['the session token', author.session.token],
  ])('leaves out %s', (_name, text) => {
    expect(response.text).not.toContain(text);
  });

  it('forbids caching', () => {
    expect(response.headers['cache-control']).toBe('no-store');
  });
});
