import {
  type Business,
  type CreateBusinessInput,
  findPoint,
  type UpdateBusinessInput,
} from '@townlane/contract';

import type { Context } from '../../context';
import { consumeDailyCap } from '../../rateLimits';
import { getLeafCategory } from '../categories';
import { getCity } from '../cities';
import { screenContent } from '../reports';
import { buildSearchVector, recordSearchWords } from '../textSearch';
import { deleteAttachments, replaceAttachments } from '../uploads';
import { concealEventVenues, roundListingPins } from './concealmentQueries';
import { locateBusiness, relocateBusiness } from './location';
import { parsePhoneField } from './phone';
import { createBusinessDocument } from './searchDocument';
import { getOwnedBusiness } from './service';
import {
  insertBusiness,
  lockBusinesses,
  markBusinessDeleted,
  updateBusinessProfile,
  type BusinessProfile,
} from './writeQueries';

const OPTIONAL_FIELD_DEFAULTS = {
  website: null,
  travelsToCustomers: false,
  hours: null,
  logoUrl: null,
  photoUrls: [],
};

/** Stores `profile` through `writeRow`, which returns the row's id, with its words and images. */
async function saveProfile(
  context: Context,
  ownerId: string,
  profile: BusinessProfile,
  writeRow: (searchVector: string) => Promise<string>,
): Promise<Business> {
  const { db } = context;
  const { cityId, logoUrl, photoUrls } = profile;
  const document = createBusinessDocument(profile, await getLeafCategory(db, profile.categoryId));

  const id = await writeRow(buildSearchVector(document));
  await recordSearchWords(db, { table: 'businesses', cityId }, [{ id, document }]);
  await replaceAttachments(db, ownerId, { type: 'business', id }, { logoUrl, photoUrls });
  await screenContent(context, 'business', id);
  return getOwnedBusiness(context, ownerId, id);
}

export async function createBusiness(
  context: Context,
  ownerId: string,
  input: CreateBusinessInput,
): Promise<Business> {
  await consumeDailyCap(context, ownerId, 'businesses');
  const city = await getCity(context.db, input.cityId);
  const fields = { ...OPTIONAL_FIELD_DEFAULTS, ...input };
  const profile: BusinessProfile = {
    ...fields,
    ...parsePhoneField(input.phone, city),
    ...(await locateBusiness(context.db, city, { ...fields, pin: findPoint(input) })),
  };

  return saveProfile(context, ownerId, profile, (searchVector) =>
    insertBusiness(context.db, ownerId, profile, searchVector, context.now),
  );
}

export async function updateBusiness(
  context: Context,
  ownerId: string,
  businessId: string,
  changes: UpdateBusinessInput,
): Promise<Business> {
  await lockBusinesses(context.db, [businessId]);
  const business = await getOwnedBusiness(context, ownerId, businessId);
  const fields = { ...business, ...changes };
  const city = await getCity(context.db, fields.cityId);
  const profile: BusinessProfile = {
    ...fields,
    ...(changes.phone !== undefined && parsePhoneField(changes.phone, city)),
    ...(await relocateBusiness(context.db, city, business, { ...fields, pin: findPoint(changes) })),
  };

  return saveProfile(context, ownerId, profile, async (searchVector) => {
    await updateBusinessProfile(context.db, businessId, profile, searchVector);
    if (profile.travelsToCustomers && !business.travelsToCustomers) {
      await roundListingPins(context.db, businessId);
      await concealEventVenues(context.db, business);
    }
    return businessId;
  });
}

export async function deleteBusiness(
  context: Context,
  ownerId: string,
  businessId: string,
): Promise<void> {
  await getOwnedBusiness(context, ownerId, businessId);
  await markBusinessDeleted(context.db, businessId, context.now);
  await deleteAttachments(context.db, { type: 'business', id: businessId });
}
