import { hasDealType, LISTING_KINDS, type ListingKind } from '@townlane/contract';
import type { Context } from '@townlane/server/context';
import { queryRow } from '@townlane/server/db/query';
import { closeListing, createListing } from '@townlane/server/modules/listings';

import { CHICAGO_ID } from '../../testing/cityIds';
import { DEMO_ACCOUNTS, upsertDemoResident, upsertDemoUser } from '../accounts';
import { findDemoBusiness } from '../businesses';
import { getResidentName } from '../businesses/residents';
import { shiftContext } from '../shiftContext';
import { storeListingPhoto } from './listingPhotos';
import { readListingRows, type ListingRow } from './listingRows';

async function findSeller(
  context: Context,
  { seller: name, district }: ListingRow,
): Promise<{ ownerId: string; businessId: string | null }> {
  if (name === 'customer')
    return { ownerId: await upsertDemoUser(context, DEMO_ACCOUNTS.customer), businessId: null };
  if (name) {
    const business = await findDemoBusiness(context, name);
    return { ownerId: business.ownerId, businessId: business.id };
  }
  // One resident sells in each district, so that their other listings are nearby.
  const residentIndex = Buffer.from(district).reduce((sum, byte) => sum + byte, 0);
  const joinContext = shiftContext(context, { months: -4 - (residentIndex % 20) });
  return {
    ownerId: await upsertDemoResident(joinContext, getResidentName(residentIndex)),
    businessId: null,
  };
}

async function seedListing(
  context: Context,
  kind: ListingKind,
  row: ListingRow,
  index: number,
): Promise<void> {
  const { ownerId, businessId } = await findSeller(context, row);
  const photoUrls: string[] = [];
  for (const [imageIndex, image] of row.images.entries())
    photoUrls.push(await storeListingPhoto(context, ownerId, image, index + imageIndex));

  const listing = await createListing(shiftContext(context, { hours: -row.ageHours }), ownerId, {
    kind,
    dealType: hasDealType(kind) && row.period ? 'rent' : 'sale',
    title: row.title,
    description: row.description,
    price: row.dollars * 100,
    pricePeriod: row.period || null,
    cityId: CHICAGO_ID,
    district: row.district,
    businessId,
    attrs: row.attrs,
    photoUrls,
    status: row.status === 'draft' ? 'draft' : 'active',
  });
  if (row.status === 'closed') await closeListing(context, ownerId, listing.id);
}

export async function seedListings(context: Context): Promise<void> {
  const entries = LISTING_KINDS.flatMap((kind) =>
    readListingRows(kind).map((row) => ({ kind, row })),
  );
  for (const [index, { kind, row }] of entries.entries())
    await seedListing(context, kind, row, index);
}

export function findDemoListing(
  context: Context,
  title: string,
): Promise<{ id: string; ownerId: string }> {
  return queryRow(context.db, 'SELECT id, owner_id AS "ownerId" FROM listings WHERE title = $1', [
    title,
  ]);
}
