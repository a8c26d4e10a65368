import type { ListingSearch } from '@townlane/contract';
import type { Context } from '@townlane/server/context';
import { insertAlerts, listMatches, saveSearch } from '@townlane/server/modules/savedSearches';
import { subHours } from 'date-fns';

import { CHICAGO_ID } from '../../testing/cityIds';
import { DEMO_ACCOUNTS, upsertDemoUser } from '../accounts';
import { shiftContext } from '../shiftContext';

interface DemoSearch {
  filters: Omit<ListingSearch, 'cityId'>;
  ageHours: number;
  alertAgeHours: number;
}

const DEMO_SEARCHES: DemoSearch[] = [
  { filters: { q: 'sofa', kind: 'product', maxPrice: 80_000 }, ageHours: 26, alertAgeHours: 1.9 },
  {
    filters: { kind: 'car', dealType: 'sale', maxPrice: 1_800_000, minYear: 2017 },
    ageHours: 40,
    alertAgeHours: 5.9,
  },
  {
    filters: { kind: 'realestate', dealType: 'rent', maxPrice: 200_000 },
    ageHours: 60,
    alertAgeHours: 19.9,
  },
  { filters: { q: 'upright piano' }, ageHours: 200, alertAgeHours: 1 },
];

export async function seedSavedSearches(context: Context): Promise<void> {
  const { db, now } = context;
  const userId = await upsertDemoUser(context, DEMO_ACCOUNTS.customer);
  for (const { filters, ageHours, alertAgeHours } of DEMO_SEARCHES) {
    const pastContext = shiftContext(context, { hours: -ageHours });
    const savedSearch = await saveSearch(pastContext, userId, { ...filters, cityId: CHICAGO_ID });
    const alertTime = subHours(now, alertAgeHours);
    const scope = {
      ...savedSearch,
      userId,
      publishedAfter: savedSearch.seenAt,
      publishedUntil: alertTime.toISOString(),
    };
    await insertAlerts(db, await listMatches(db, [scope], now), alertTime);
  }
  await db.query('UPDATE saved_searches SET checked_at = $1', [now]);
}
