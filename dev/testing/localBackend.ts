import { randomUUID } from 'node:crypto';

import { createContext, runInTransaction } from '@townlane/server/context';
import { queryRow } from '@townlane/server/db/query';
import { getUser } from '@townlane/server/modules/account';
import { createSession } from '@townlane/server/modules/auth';
import { getCity } from '@townlane/server/modules/cities';
import { transferBusiness } from '@townlane/server/modules/claims';

import type { TestBackend } from './TestBackend';
import type { TestServer } from './testServer';

export function createLocalBackend({ apiUrl, dependencies }: TestServer): TestBackend {
  const { pool } = dependencies;
  let allocatedCityCount = 0;

  return {
    apiUrl,

    async createSession({ email = `${randomUUID()}@example.com`, displayName, role }) {
      const { token, user } = await createSession(createContext(dependencies), email);
      await pool.query(
        `UPDATE users
         SET display_name = coalesce($2, display_name, 'Alex Morgan'), role = coalesce($3, role)
         WHERE id = $1`,
        [user.id, displayName, role],
      );
      return { token, user: await getUser(pool, user.id) };
    },

    async allocateCity() {
      const city = await queryRow<{ id: number }>(
        pool,
        `SELECT id FROM cities
         WHERE time_zone = 'America/Chicago' AND region <> 'Illinois'
         ORDER BY population DESC, id
         OFFSET $1 LIMIT 1`,
        [allocatedCityCount++],
      );
      return getCity(pool, city.id);
    },

    async unclaimBusiness(businessId) {
      await runInTransaction(createContext(dependencies), (context) =>
        transferBusiness(context, businessId, null),
      );
    },
  };
}
