import { buildIsoTimestampSql } from '../../db/isoTimestamp';
import { buildReplySecondsSql, buildRunningCampaignSql } from '../../db/visibilitySql';

interface BusinessColumnOptions {
  /** The placeholder of the current time, such as `$2`. */
  nowSql: string;
  /** The cube expression that distances are measured from. The default is the city centre. */
  originSql?: string;
  /** The placeholder of the caller's user id, for queries that may show an owner their street. */
  viewerIdSql?: string;
}

/** The joins that `buildBusinessColumnsSql` needs on a `businesses` row named `business`. */
export const BUSINESS_JOINS_SQL = `
  JOIN categories category ON category.id = business.category_id
  JOIN cities city ON city.id = business.city_id`;

/** The SELECT list of a `Business`. */
export function buildBusinessColumnsSql({
  nowSql,
  originSql = 'city.point',
  viewerIdSql = 'NULL',
}: BusinessColumnOptions): string {
  return `business.id, business.owner_id AS "ownerId", business.name,
    business.category_id AS "categoryId", category.name AS "categoryName",
    category.icon AS "categoryIcon", business.description, business.phone,
    business.formatted_phone AS "formattedPhone", business.website,
    CASE WHEN NOT business.travels_to_customers OR business.owner_id = ${viewerIdSql}
      THEN business.address ELSE coalesce(business.district, city.name) END AS address,
    business.district, business.city_id AS "cityId", city.name AS "cityName",
    city.time_zone AS "timeZone", business.lat, business.lng,
    business.location_precision AS "locationPrecision",
    business.travels_to_customers AS "travelsToCustomers",
    round(convert_chord_to_meters(business.point <-> ${originSql})) AS "distanceMeters",
    business.hours, business.logo_url AS "logoUrl", to_json(business.photo_urls) AS "photoUrls",
    business.rating_avg AS "ratingAvg", business.rating_count AS "ratingCount",
    business.view_count AS "viewCount", business.hire_count AS "hireCount",
    ${buildReplySecondsSql('business', nowSql)} AS "medianReplySeconds",
    business.verified_at IS NOT NULL AS "isVerified", business.attribution,
    (
      SELECT json_build_object(
        'id', campaign.id,
        'title', campaign.title,
        'endsAt', ${buildIsoTimestampSql('campaign.ends_at')}
      )
      FROM campaigns campaign
      WHERE campaign.business_id = business.id AND ${buildRunningCampaignSql('campaign', nowSql)}
      ORDER BY campaign.ends_at
      LIMIT 1
    ) AS campaign,
    CASE WHEN business.is_visible THEN 'active' ELSE 'hidden' END AS status,
    business.hidden_reason AS "hiddenReason",
    ${buildIsoTimestampSql('business.created_at')} AS "createdAt"`;
}
