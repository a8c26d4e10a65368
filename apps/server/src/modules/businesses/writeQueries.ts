import type { Business } from '@townlane/contract';

import { queryRow, type Database } from '../../db/query';
import type { BusinessLocation } from './location';

/** What the owner's input determines. */
export type BusinessProfile = BusinessLocation &
  Pick<
    Business,
    | 'name'
    | 'categoryId'
    | 'description'
    | 'phone'
    | 'formattedPhone'
    | 'website'
    | 'address'
    | 'cityId'
    | 'travelsToCustomers'
    | 'hours'
    | 'logoUrl'
    | 'photoUrls'
  >;

const PROFILE_COLUMNS = `name, category_id, description, phone, formatted_phone, website, address,
  district, city_id, lat, lng, location_precision, travels_to_customers, hours, logo_url,
  photo_urls, search_vector`;
const PROFILE_PLACEHOLDERS =
  '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17';

function listProfileValues(profile: BusinessProfile, searchVector: string): unknown[] {
  return [
    profile.name,
    profile.categoryId,
    profile.description,
    profile.phone,
    profile.formattedPhone,
    profile.website,
    profile.address,
    profile.district,
    profile.cityId,
    profile.lat,
    profile.lng,
    profile.locationPrecision,
    profile.travelsToCustomers,
    profile.hours,
    profile.logoUrl,
    profile.photoUrls,
    searchVector,
  ];
}

export async function insertBusiness(
  db: Database,
  ownerId: string,
  profile: BusinessProfile,
  searchVector: string,
  now: Date,
): Promise<string> {
  const row = await queryRow<{ id: string }>(
    db,
    `INSERT INTO businesses (${PROFILE_COLUMNS}, owner_id, created_at)
     VALUES (${PROFILE_PLACEHOLDERS}, $18, $19)
     RETURNING id`,
    [...listProfileValues(profile, searchVector), ownerId, now],
  );
  return row.id;
}

export async function updateBusinessProfile(
  db: Database,
  businessId: string,
  profile: BusinessProfile,
  searchVector: string,
): Promise<void> {
  await db.query(
    `UPDATE businesses SET (${PROFILE_COLUMNS}) = (${PROFILE_PLACEHOLDERS}) WHERE id = $18`,
    [...listProfileValues(profile, searchVector), businessId],
  );
}

/** Serializes writes to the businesses. The fixed order prevents deadlocks. */
export async function lockBusinesses(db: Database, businessIds: string[]): Promise<void> {
  await db.query('SELECT FROM businesses WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [
    businessIds,
  ]);
}

/** The row stays, because customers keep the offers and conversations that name it. */
export async function markBusinessDeleted(
  db: Database,
  businessId: string,
  now: Date,
): Promise<void> {
  await db.query(
    `UPDATE businesses SET deleted_at = $2, logo_url = NULL, photo_urls = '{}' WHERE id = $1`,
    [businessId, now],
  );
}
