import {
  createTestCampaign,
  createTestPublisher,
} from '@townlane/dev/testing/factories/promotions';
import { expect, it, onTestFinished } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { pool } = server.dependencies;

async function beginTransaction() {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  return client;
}

async function countBlockedConnections() {
  const result = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return result.rowCount;
}

it('completes a write that PostgreSQL aborts to end a deadlock', async () => {
  const { owner, business } = await createTestPublisher(server);
  const client = await beginTransaction();
  await client.query('SELECT FROM businesses WHERE id = $1 FOR UPDATE', [business.id]);
  // The request locks the user and waits first, so it is the one that detects the deadlock.
  const responsePromise = Promise.resolve(owner.post('/me/delete-request'));
  await expect.poll(countBlockedConnections, { timeout: 5_000 }).toBe(1);

  await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [owner.id]);
  await client.query('COMMIT');

  expect((await responsePromise).status).toBe(200);
});

it('creates a campaign while its business moves to another city', async () => {
  const { owner, business } = await createTestPublisher(server);
  const { id: cityId } = await server.allocateCity();
  const client = await beginTransaction();
  await client.query('UPDATE businesses SET city_id = $2 WHERE id = $1', [business.id, cityId]);
  const campaignPromise = createTestCampaign(owner, business);
  await expect.poll(countBlockedConnections, { timeout: 5_000 }).toBe(1);

  await client.query('COMMIT');

  const { id } = await campaignPromise;
  expect((await server.guest.get('/campaigns', { cityId })).body.items).toMatchObject([{ id }]);
});
