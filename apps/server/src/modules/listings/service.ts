import {
  createBlankListingFields,
  createPublishableListingSchema,
  LISTING_LIFETIME_DAYS,
  type CreateListingInput,
  type Listing,
  type ListingFields,
  type UpdateListingInput,
} from '@townlane/contract';
import { addHours } from 'date-fns';

import { ApiError, parseInput } from '../../ApiError';
import type { Context } from '../../context';
import { consumeDailyCap } from '../../rateLimits';
import { announceListingChange } from '../chatSubjects';
import { getCity } from '../cities';
import { screenContent } from '../reports';
import { recordSearchWords } from '../textSearch';
import { deleteAttachments, replaceAttachments } from '../uploads';
import { applyListingChanges, buildListingContent, type ListingContent } from './content';
import { selectListings } from './queries';
import { buildListingDocument } from './searchDocument';
import {
  deleteListingRow,
  insertDraftListing,
  lockListing,
  markListingActive,
  markListingClosed,
  updateListingContent,
} from './writeQueries';

/** Throws `not_found` unless the listing is public or `viewerId` owns it. */
export async function getListing(
  context: Context,
  viewerId: string | null,
  listingId: string,
): Promise<Listing> {
  const [listing] = await selectListings(context.db, [listingId], { now: context.now, viewerId });
  if (!listing) throw new ApiError('not_found');
  return listing;
}

async function lockOwnedListing(
  context: Context,
  userId: string,
  listingId: string,
): Promise<Listing> {
  await lockListing(context.db, userId, listingId);
  const listing = await getListing(context, userId, listingId);
  if (listing.ownerId !== userId) throw new ApiError('forbidden');
  return listing;
}

function assertPublishable(context: Context, fields: ListingFields): void {
  parseInput(createPublishableListingSchema(fields.kind, context.now), fields);
}

function activateListing({ db, now }: Context, listingId: string): Promise<void> {
  return markListingActive(db, listingId, now, addHours(now, LISTING_LIFETIME_DAYS * 24));
}

async function savePhotosAndWords(
  { db }: Context,
  userId: string,
  id: string,
  content: ListingContent,
): Promise<void> {
  await replaceAttachments(db, userId, { type: 'listing', id }, { photoUrls: content.photoUrls });
  await recordSearchWords(db, { table: 'listings', cityId: content.cityId }, [
    { id, document: buildListingDocument(content) },
  ]);
}

export async function createListing(
  context: Context,
  userId: string,
  { status, ...input }: CreateListingInput,
): Promise<Listing> {
  const city = await getCity(context.db, input.cityId);
  const fields = { ...createBlankListingFields(input.kind, city), ...input };
  if (status === 'active') assertPublishable(context, fields);
  const content = await buildListingContent(context, userId, fields);

  await consumeDailyCap(context, userId, 'listings');
  const listingId = await insertDraftListing(context.db, userId, content, context.now);
  await savePhotosAndWords(context, userId, listingId, content);
  if (status === 'active') await activateListing(context, listingId);
  await screenContent(context, 'listing', listingId);
  return getListing(context, userId, listingId);
}

export async function updateListing(
  context: Context,
  userId: string,
  listingId: string,
  changes: UpdateListingInput,
): Promise<Listing> {
  const listing = await lockOwnedListing(context, userId, listingId);
  // Otherwise an edit could bring the listing back into view by detaching it from the business.
  if (listing.businessId && !listing.business) throw new ApiError('listing_business_unavailable');

  const fields = applyListingChanges(listing, changes);
  if (listing.lifecycle !== 'draft') assertPublishable(context, fields);
  const content = await buildListingContent(context, userId, fields);

  await updateListingContent(context.db, listingId, content);
  await announceListingChange(context.db, listingId);
  await savePhotosAndWords(context, userId, listingId, content);
  await screenContent(context, 'listing', listingId);
  return getListing(context, userId, listingId);
}

/** Publishes a draft or relists a closed listing. Repeating it changes nothing. */
export async function publishListing(
  context: Context,
  userId: string,
  listingId: string,
): Promise<Listing> {
  const listing = await lockOwnedListing(context, userId, listingId);
  if (listing.lifecycle === 'active') return listing;

  assertPublishable(context, listing);
  await activateListing(context, listingId);
  await announceListingChange(context.db, listingId);
  await screenContent(context, 'listing', listingId);
  return getListing(context, userId, listingId);
}

export async function renewListing(
  context: Context,
  userId: string,
  listingId: string,
): Promise<Listing> {
  const listing = await lockOwnedListing(context, userId, listingId);
  if (listing.lifecycle === 'draft') throw new ApiError('listing_not_published');
  if (listing.lifecycle === 'closed') throw new ApiError('listing_closed');

  await activateListing(context, listingId);
  await announceListingChange(context.db, listingId);
  return getListing(context, userId, listingId);
}

export async function closeListing(
  context: Context,
  userId: string,
  listingId: string,
): Promise<Listing> {
  const listing = await lockOwnedListing(context, userId, listingId);
  if (listing.lifecycle === 'draft') throw new ApiError('listing_not_published');

  await markListingClosed(context.db, listingId);
  await announceListingChange(context.db, listingId);
  return getListing(context, userId, listingId);
}

export async function deleteListing(
  context: Context,
  userId: string,
  listingId: string,
): Promise<void> {
  await lockOwnedListing(context, userId, listingId);
  await announceListingChange(context.db, listingId);
  await deleteAttachments(context.db, { type: 'listing', id: listingId });
  await deleteListingRow(context.db, listingId);
}
