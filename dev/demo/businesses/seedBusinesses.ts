import { foldText, type CreateBusinessInput } from '@townlane/contract';
import type { Context } from '@townlane/server/context';
import { createBusiness } from '@townlane/server/modules/businesses';
import { listStreetCenterlines } from '@townlane/server/modules/geocoding';

import { CHICAGO_ID } from '../../testing/cityIds';
import { DEMO_ACCOUNTS, upsertDemoResident, upsertDemoUser, type DemoAccount } from '../accounts';
import { storeIllustratedImage, storeProductPhoto } from '../images';
import { shiftContext } from '../shiftContext';
import { readBusinessRows, type BusinessRow } from './demoRows';
import { getResidentName } from './residents';
import { SCHEDULES } from './schedules';
import { REVIEWER_COUNT, seedReviews, type SeededBusiness } from './seedReviews';
import { locateGridAddress } from './streetGrid';

const OWNER_ACCOUNTS: Record<string, DemoAccount> = {
  'Northside Pipe Works': DEMO_ACCOUNTS.owner,
  'Rye & Co': DEMO_ACCOUNTS.owner,
  'Lakeview Drain Co.': DEMO_ACCOUNTS.secondOwner,
};
const FEATURED_NAMES = ['Northside Pipe Works', 'Rye & Co', 'Fade Lab', 'Stem Shop', 'Ramen 312'];
const TRAVELLING_NAMES = ['Odd Jobs Otis', 'Lemon & Linen', 'Second City Spins', 'Walkies Chicago'];

function upsertOwner(context: Context, row: BusinessRow, index: number): Promise<string> {
  const account = OWNER_ACCOUNTS[row.name];
  if (account) return upsertDemoUser(context, account);
  return upsertDemoResident(context, getResidentName(REVIEWER_COUNT + index));
}

async function storeImages(
  context: Context,
  ownerId: string,
  row: BusinessRow,
  index: number,
): Promise<Pick<CreateBusinessInput, 'logoUrl' | 'photoUrls'>> {
  const illustrationUrls: string[] = [];
  const photoUrls: string[] = [];
  for (const [imageIndex, image] of row.images.entries()) {
    if (image.endsWith('.jpg')) {
      photoUrls.push(await storeProductPhoto(context, ownerId, image));
    } else {
      const illustration = { emoji: image, gradientIndex: index + imageIndex };
      illustrationUrls.push(await storeIllustratedImage(context, ownerId, illustration));
    }
  }
  return { logoUrl: illustrationUrls[0] ?? null, photoUrls: [...photoUrls, ...illustrationUrls] };
}

/** Uses the numbers 555-0100 to 555-0199 and the domain example.com, which reach nobody. */
function createContactDetails(
  row: BusinessRow,
  index: number,
): Pick<CreateBusinessInput, 'phone' | 'website'> {
  const areaCode = index < 100 ? '312' : '773';
  const subdomain = foldText(row.name).replace(/[^a-z\d]/g, '');
  return {
    phone: `${areaCode} 555 01${String(index % 100).padStart(2, '0')}`,
    website: index % 3 === 2 ? null : `https://${subdomain}.example.com`,
  };
}

export async function seedBusinesses(context: Context): Promise<void> {
  const streets = await listStreetCenterlines(context.db, CHICAGO_ID);
  const businesses: SeededBusiness[] = [];

  for (const [index, row] of readBusinessRows().entries()) {
    const ageDays = row.review === '' ? 12 : 700 - ((index * 37) % 400);
    const pastContext = shiftContext(context, { days: -ageDays });
    const ownerId = await upsertOwner(pastContext, row, index);
    const business = await createBusiness(pastContext, ownerId, {
      name: row.name,
      categoryId: row.categoryId,
      description: row.description,
      address: row.address,
      cityId: CHICAGO_ID,
      hours: SCHEDULES[row.schedule],
      travelsToCustomers: TRAVELLING_NAMES.includes(row.name),
      ...locateGridAddress(streets, row.address),
      ...createContactDetails(row, index),
      ...(await storeImages(pastContext, ownerId, row, index)),
    });
    businesses.push({ business, row, isFeatured: FEATURED_NAMES.includes(row.name) });
  }

  await context.db.query('UPDATE businesses SET verified_at = created_at WHERE name = ANY($1)', [
    FEATURED_NAMES,
  ]);
  await seedReviews(context, businesses);
}
