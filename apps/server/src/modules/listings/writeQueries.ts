import { queryRow, type Database } from '../../db/query';
import type { ListingContent } from './content';

const CONTENT_COLUMNS_SQL = `
  business_id, business_visible, kind, deal_type, title, description, price, price_period,
  currency, city_id, district, lat, lng, location_source, attrs, photo_urls, search_vector`;

const CONTENT_VALUES_SQL = `
  $1, coalesce((SELECT is_visible FROM businesses WHERE id = $1), true), $2, $3, $4, $5, $6, $7,
  $8, $9, $10, $11, $12, $13, $14, $15, $16`;

function listContentValues(content: ListingContent): unknown[] {
  return [
    content.businessId,
    content.kind,
    content.dealType,
    content.title,
    content.description,
    content.price,
    content.pricePeriod,
    content.currency,
    content.cityId,
    content.district,
    content.lat,
    content.lng,
    content.locationSource,
    content.attrs,
    content.photoUrls,
    content.searchVector,
  ];
}

/** Returns the new row's id. */
export async function insertDraftListing(
  db: Database,
  ownerId: string,
  content: ListingContent,
  createdAt: Date,
): Promise<string> {
  const row = await queryRow<{ id: string }>(
    db,
    `INSERT INTO listings (${CONTENT_COLUMNS_SQL}, owner_id, created_at, status)
     VALUES (${CONTENT_VALUES_SQL}, $17, $18, 'draft')
     RETURNING id`,
    [...listContentValues(content), ownerId, createdAt],
  );
  return row.id;
}

export async function updateListingContent(
  db: Database,
  listingId: string,
  content: ListingContent,
): Promise<void> {
  await db.query(
    `UPDATE listings SET (${CONTENT_COLUMNS_SQL}) = (${CONTENT_VALUES_SQL}) WHERE id = $17`,
    [...listContentValues(content), listingId],
  );
}

/** Serializes an owner's concurrent writes, so that an edit cannot slip past a publish's checks. */
export async function lockListing(db: Database, ownerId: string, listingId: string): Promise<void> {
  await db.query('SELECT FROM listings WHERE id = $1 AND owner_id = $2 FOR NO KEY UPDATE', [
    listingId,
    ownerId,
  ]);
}

/** Moves the listing to the top of the newest only if it is a draft or had expired. */
export async function markListingActive(
  db: Database,
  listingId: string,
  now: Date,
  expiresAt: Date,
): Promise<void> {
  await db.query(
    `UPDATE listings
     SET status = 'active', expires_at = $3,
       published_at = CASE WHEN expires_at > $2 THEN published_at ELSE $2 END
     WHERE id = $1`,
    [listingId, now, expiresAt],
  );
}

export async function markListingClosed(db: Database, listingId: string): Promise<void> {
  await db.query(`UPDATE listings SET status = 'closed' WHERE id = $1`, [listingId]);
}

export async function deleteListingRow(db: Database, listingId: string): Promise<void> {
  await db.query('DELETE FROM listings WHERE id = $1', [listingId]);
}
