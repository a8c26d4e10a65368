import type { Business, Campaign, CampaignFields } from '@townlane/contract';

import type { TimeKeyset } from '../../db/pagination';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  SqlParameters,
  type Database,
} from '../../db/query';
import { buildRunningCampaignSql } from '../../db/visibilitySql';
import { buildKeysetSql, buildPublisherSql } from '../promotions';

const SELECT_CAMPAIGNS_SQL = `
  SELECT campaign.id, campaign.business_id AS "businessId",
    ${buildPublisherSql('campaign.business_id')} AS business,
    campaign.title, campaign.body, campaign.badge, campaign.image_url AS "imageUrl",
    campaign.starts_at AS "startsAt", campaign.ends_at AS "endsAt",
    (SELECT time_zone FROM cities WHERE id = campaign.city_id) AS "timeZone",
    campaign.hidden_reason AS "hiddenReason"
  FROM campaigns campaign`;

/** A running campaign, or any campaign of a business that `viewerId` owns. */
export function findCampaignById(
  db: Database,
  campaignId: string,
  viewerId: string | null,
  now: Date,
): Promise<Campaign | null> {
  return queryOptionalRow(
    db,
    `${SELECT_CAMPAIGNS_SQL}
     JOIN businesses business ON business.id = campaign.business_id
     WHERE campaign.id = $1 AND business.deleted_at IS NULL
       AND (business.owner_id = $2 OR (${buildRunningCampaignSql('campaign', '$3')}))`,
    [campaignId, viewerId, now],
  );
}

const FEATURED_CAMPAIGNS_SQL = `${SELECT_CAMPAIGNS_SQL}
  WHERE campaign.city_id = $1 AND ${buildRunningCampaignSql('campaign', '$2')}
    AND NOT EXISTS (
      SELECT FROM campaigns earlier
      WHERE earlier.business_id = campaign.business_id AND ${buildRunningCampaignSql('earlier', '$2')}
        AND (earlier.ends_at, earlier.id) < (campaign.ends_at, campaign.id)
    )
  ORDER BY campaign.ends_at, campaign.id
  LIMIT $3`;

/** Each business's running campaign that ends first. */
export async function listFirstCampaignPerBusiness(
  db: Database,
  cityId: number,
  rowCount: number,
  now: Date,
): Promise<Campaign[]> {
  // Named, because planning this statement costs more than running it.
  const result = await db.query({
    name: 'list_featured_campaigns',
    text: FEATURED_CAMPAIGNS_SQL,
    values: [cityId, now, rowCount],
  });
  return result.rows;
}

export type CampaignFilter =
  | { scope: 'city'; cityId: number }
  /** `business` lists the running campaigns, and `owner` lists all. */
  | { scope: 'business' | 'owner'; businessId: string };

export function listCampaigns(
  db: Database,
  filter: CampaignFilter,
  after: TimeKeyset | null,
  rowCount: number,
  now: Date,
): Promise<Campaign[]> {
  const parameters = new SqlParameters();
  const conditions = [
    filter.scope === 'city'
      ? `campaign.city_id = ${parameters.addValue(filter.cityId)}`
      : `campaign.business_id = ${parameters.addValue(filter.businessId)}`,
  ];
  if (filter.scope !== 'owner') {
    conditions.push(buildRunningCampaignSql('campaign', parameters.addValue(now)));
  }
  const keysetSql = buildKeysetSql(parameters, {
    timeColumn: 'campaign.ends_at',
    idColumn: 'campaign.id',
    direction: filter.scope === 'owner' ? 'DESC' : 'ASC',
    after,
    rowCount,
  });
  return queryRows(
    db,
    `${SELECT_CAMPAIGNS_SQL} WHERE ${conditions.join(' AND ')} ${keysetSql}`,
    parameters.values,
  );
}

function listFieldValues(fields: CampaignFields): unknown[] {
  const { title, body, badge, imageUrl, startsAt, endsAt } = fields;
  return [title, body, badge || null, imageUrl, new Date(startsAt), new Date(endsAt)];
}

export async function insertCampaign(
  db: Database,
  business: Business,
  fields: CampaignFields,
  now: Date,
): Promise<string> {
  const row = await queryRow<{ id: string }>(
    db,
    `INSERT INTO campaigns (
       title, body, badge, image_url, starts_at, ends_at, business_id, city_id, business_visible,
       created_at
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     RETURNING id`,
    [...listFieldValues(fields), business.id, business.cityId, business.status === 'active', now],
  );
  return row.id;
}

export async function lockCampaign(db: Database, campaignId: string): Promise<void> {
  await db.query('SELECT FROM campaigns WHERE id = $1 FOR NO KEY UPDATE', [campaignId]);
}

export async function updateCampaignRow(
  db: Database,
  campaignId: string,
  fields: CampaignFields,
): Promise<void> {
  await db.query(
    `UPDATE campaigns
     SET title = $1, body = $2, badge = $3, image_url = $4, starts_at = $5, ends_at = $6
     WHERE id = $7`,
    [...listFieldValues(fields), campaignId],
  );
}

export async function deleteCampaignRow(db: Database, campaignId: string): Promise<void> {
  await db.query('DELETE FROM campaigns WHERE id = $1', [campaignId]);
}
