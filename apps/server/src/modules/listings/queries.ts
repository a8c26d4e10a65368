import type { Coordinates, Listing } from '@townlane/contract';

import { buildIsoTimestampSql } from '../../db/isoTimestamp';
import { JsonText, queryJsonText } from '../../db/jsonText';
import type { Database } from '../../db/query';
import { buildRequestedIdsSql } from '../../db/requestedIdsSql';
import { buildActiveListingSql } from '../../db/visibilitySql';
import { buildPublicUserSql } from '../account';

export function buildLifecycleSql(nowSql: string): string {
  return `CASE
    WHEN listing.status = 'active' AND listing.expires_at <= ${nowSql} THEN 'expired'
    ELSE listing.status
  END`;
}

/** The `status` of a `Listing`, for the alias `listing`. */
export function buildListingStatusSql(nowSql: string): string {
  return `CASE
    WHEN listing.hidden_reason IS NULL AND listing.business_visible AND listing.owner_active
      THEN ${buildLifecycleSql(nowSql)}
    ELSE 'hidden'
  END`;
}

// $1 is the ids, $2 the current time, $3 the viewer's id, $4 and $5 the origin of distances.
const SELECT_LISTINGS_SQL = `
  SELECT listing.id, listing.owner_id AS "ownerId", listing.business_id AS "businessId",
    listing.kind, listing.deal_type AS "dealType", listing.title, listing.description,
    listing.price, listing.price_period AS "pricePeriod", listing.currency,
    listing.city_id AS "cityId", city.name AS "cityName", listing.district,
    listing.lat, listing.lng, listing.location_source AS "locationSource",
    round(convert_chord_to_meters(listing.point <-> CASE
      WHEN $4::float8 IS NULL THEN city.point ELSE to_unit_vector($4, $5)
    END)) AS "distanceMeters",
    listing.attrs, to_json(listing.photo_urls) AS "photoUrls",
    ${buildListingStatusSql('$2')} AS status,
    ${buildLifecycleSql('$2')} AS lifecycle, listing.hidden_reason AS "hiddenReason",
    ${buildPublicUserSql('seller')} AS seller,
    ${buildIsoTimestampSql('seller.created_at')} AS "sellerJoinedAt",
    (
      SELECT json_build_object(
        'id', id, 'name', name, 'logoUrl', logo_url,
        'ratingAvg', rating_avg, 'ratingCount', rating_count
      )
      FROM businesses
      WHERE id = listing.business_id AND is_visible
    ) AS business,
    ${buildIsoTimestampSql('listing.created_at')} AS "createdAt",
    ${buildIsoTimestampSql('listing.published_at')} AS "publishedAt",
    ${buildIsoTimestampSql('listing.expires_at')} AS "expiresAt"
  FROM ${buildRequestedIdsSql('$1')}
  JOIN listings listing ON listing.id = requested.id
  JOIN users seller ON seller.id = listing.owner_id
  JOIN cities city ON city.id = listing.city_id
  WHERE ${buildActiveListingSql('listing', '$2')} OR listing.owner_id = $3
  ORDER BY requested.index`;

interface ListingView {
  now: Date;
  /** Also returns this user's listings that are not public. */
  viewerId?: string | null;
  origin?: Coordinates;
}

/** The listings among `ids` that the viewer may see, in the order of `ids`. */
export async function selectListings(
  db: Database,
  ids: string[],
  { now, viewerId, origin }: ListingView,
): Promise<Listing[]> {
  if (ids.length === 0) return [];
  // Named, because planning this statement costs more than running it.
  const result = await db.query<Listing>({
    name: 'select_listings',
    text: SELECT_LISTINGS_SQL,
    values: [ids, now, viewerId, origin?.lat, origin?.lng],
  });
  return result.rows;
}

/** Like `selectListings` without a viewer, for a response that needs no field of them. */
export async function serializePublicListings(
  db: Database,
  ids: string[],
  origin: Coordinates,
  now: Date,
): Promise<JsonText<Listing[]>> {
  if (ids.length === 0) return new JsonText('[]');
  return queryJsonText(db, {
    name: 'serialize_listings',
    text: SELECT_LISTINGS_SQL,
    values: [ids, now, null, origin.lat, origin.lng],
  });
}
