import { createContext, runInTransaction, type Context } from '@townlane/server/context';
import { queryOptionalRow } from '@townlane/server/db/query';
import type { Dependencies } from '@townlane/server/dependencies';

import { DEMO_ACCOUNTS, upsertDemoUser } from './accounts';
import { seedBusinesses } from './businesses';
import { seedListings } from './listings';
import { seedChats } from './chat';
import { seedNotifications } from './notifications';
import { seedModeration } from './moderation';
import { seedClaims } from './claims';
import { publishDemoPromotions, seedViews } from './promotions';
import { seedQuotes } from './quotes';
import { seedFavourites } from './seedFavourites';
import { shiftContext } from './shiftContext';

// The seed writes years of activity at once, which must neither hit nor use up the daily caps.
const SEED_RATE_LIMIT_MULTIPLIER = 1000;

async function seedChicago(context: Context): Promise<void> {
  for (const account of Object.values(DEMO_ACCOUNTS)) {
    await upsertDemoUser(shiftContext(context, { years: -2 }), account);
  }
  await seedBusinesses(context);
  await seedListings(context);
  await seedFavourites(context);
  await seedViews(context);
  await seedQuotes(context);
  await seedChats(context);
  await seedModeration(context);
}

/** Fills an empty database with the demo city. A later run only renews expired promotions. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  const config = { ...dependencies.config, rateLimitMultiplier: SEED_RATE_LIMIT_MULTIPLIER };
  const poolContext = createContext({ ...dependencies, config });
  const wasEmpty = await runInTransaction(poolContext, async (context) => {
    // Otherwise two processes that start together would both find the table empty.
    await context.db.query('LOCK TABLE users IN EXCLUSIVE MODE');
    const existingUser = await queryOptionalRow(context.db, 'SELECT id FROM users LIMIT 1');
    if (!existingUser) await seedChicago(context);
    await publishDemoPromotions(context);
    if (!existingUser) await seedNotifications(context);
    return !existingUser;
  });
  if (wasEmpty) await seedClaims(poolContext);
  await dependencies.pool.query(`DELETE FROM rate_limits WHERE starts_with(key, 'daily_')`);
}
