import type { Context } from '@townlane/server/context';
import { queryRow } from '@townlane/server/db/query';
import { addFavourite } from '@townlane/server/modules/favourites';

import { DEMO_ACCOUNTS, upsertDemoUser } from './accounts';
import { findDemoBusiness } from './businesses';
import { shiftContext } from './shiftContext';

const BUSINESS_NAMES = ['Rye & Co', 'Northside Pipe Works', 'Ramen 312', 'Stem Shop', 'Fade Lab'];
const LISTING_TITLE_PREFIXES = [
  'Tan leather sofa',
  'Sunny top floor',
  'Instant camera',
  'Carbon road bike',
];

/** Saves a few businesses and listings for the demo customer. */
export async function seedFavourites(context: Context): Promise<void> {
  const userId = await upsertDemoUser(context, DEMO_ACCOUNTS.customer);

  for (const [index, name] of BUSINESS_NAMES.entries()) {
    const business = await findDemoBusiness(context, name);
    await addFavourite(shiftContext(context, { hours: -index }), userId, {
      targetType: 'business',
      targetId: business.id,
    });
  }

  for (const [index, titlePrefix] of LISTING_TITLE_PREFIXES.entries()) {
    const listing = await queryRow<{ id: string }>(
      context.db,
      'SELECT id FROM listings WHERE starts_with(title, $1)',
      [titlePrefix],
    );
    await addFavourite(shiftContext(context, { minutes: -index }), userId, {
      targetType: 'listing',
      targetId: listing.id,
    });
  }
}
