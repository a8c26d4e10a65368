import { createContext, runInTransaction, type Context } from '@townlane/server/context';
import { queryOptionalRow } from '@townlane/server/db/query';
import type { Dependencies } from '@townlane/server/dependencies';

import { DEMO_ACCOUNTS, upsertDemoUser } from './accounts';
import { seedBusinesses } from './businesses';
import { shiftContext } from './shiftContext';

async function seedChicago(context: Context): Promise<void> {
  for (const account of Object.values(DEMO_ACCOUNTS)) {
    await upsertDemoUser(shiftContext(context, { years: -2 }), account);
  }
  await seedBusinesses(context);
}

/** Fills an empty database with the demo city. A later run keeps all existing data. */
export function seedDemoData(dependencies: Dependencies): Promise<void> {
  return runInTransaction(createContext(dependencies), async (context) => {
    const existingUser = await queryOptionalRow(context.db, 'SELECT id FROM users LIMIT 1');
    if (!existingUser) await seedChicago(context);
  });
}
