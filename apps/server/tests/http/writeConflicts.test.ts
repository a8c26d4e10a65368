import {
  createTestCampaign,
  createTestPublisher,
} from '@townlane/dev/testing/factories/promotions';
import { createTestUser } from '@townlane/dev/testing/factories/users';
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
  const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];
  // Timing decides which side of a real deadlock is aborted. A sequence survives the rollback.
  await pool.query(`
    CREATE SEQUENCE attempts;
    CREATE FUNCTION abort_first_attempt() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF nextval('attempts') = 1 THEN RAISE deadlock_detected; END IF;
        RETURN NULL;
      END $$;
    CREATE TRIGGER abort_first_attempt AFTER INSERT ON blocks
      EXECUTE FUNCTION abort_first_attempt()`);

  const response = await user.put(`/blocks/${otherUser.id}`);

  expect(response.status).toBe(204);
  expect((await pool.query('SELECT last_value FROM attempts')).rows).toEqual([{ last_value: 2 }]);
});

it('creates a campaign while its business moves to another city', async () => {
  const { owner, business } = await createTestPublisher(server);
  const { id: cityId } = await server.allocateCity();
  const client = await beginTransaction();
  await client.query('UPDATE businesses SET city_id = $2 WHERE id = $1', [business.id, cityId]);
  const campaignPromise = createTestCampaign(owner, business);
  await expect.poll(countBlockedConnections).toBe(1);

  await client.query('COMMIT');

  const { id } = await campaignPromise;
  expect((await server.guest.get('/campaigns', { cityId })).body.items).toMatchObject([{ id }]);
});
