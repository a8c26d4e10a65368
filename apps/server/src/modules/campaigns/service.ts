import type {
  BusinessPromotionsQuery,
  Campaign,
  CreateCampaignInput,
  Page,
  PageQuery,
  UpdateCampaignInput,
} from '@townlane/contract';

import { ApiError } from '../../ApiError';
import type { Context } from '../../context';
import { createPage, parseCursor, timeKeysetSchema } from '../../db/pagination';
import { consumeDailyCap } from '../../rateLimits';
import { getOwnedBusiness } from '../businesses';
import { assertValidPeriod, getListScope } from '../promotions';
import { screenContent } from '../reports';
import { deleteAttachments, replaceAttachments } from '../uploads';
import {
  deleteCampaignRow,
  findCampaignById,
  insertCampaign,
  listCampaigns,
  listFirstCampaignPerBusiness,
  lockCampaign,
  updateCampaignRow,
  type CampaignFilter,
} from './queries';

export async function getCampaign(
  context: Context,
  viewerId: string | null,
  campaignId: string,
): Promise<Campaign> {
  const campaign = await findCampaignById(context.db, campaignId, viewerId, context.now);
  if (!campaign) throw new ApiError('not_found');
  return campaign;
}

/** The city's running campaigns that end soonest, at most one per business. */
export function listFeaturedCampaigns(
  context: Context,
  cityId: number,
  limit: number,
): Promise<Campaign[]> {
  return listFirstCampaignPerBusiness(context.db, cityId, limit, context.now);
}

export async function getCampaignPage(
  context: Context,
  filter: CampaignFilter,
  { cursor, limit }: PageQuery,
): Promise<Page<Campaign>> {
  const after = parseCursor(cursor, timeKeysetSchema);
  const rows = await listCampaigns(context.db, filter, after, limit + 1, context.now);
  return createPage(rows, limit, (row) => [row.endsAt, row.id]);
}

export async function getBusinessCampaignPage(
  context: Context,
  viewerId: string | null,
  businessId: string,
  query: BusinessPromotionsQuery,
): Promise<Page<Campaign>> {
  const scope = await getListScope(context, viewerId, businessId, query);
  return getCampaignPage(context, { scope, businessId }, query);
}

export async function createCampaign(
  context: Context,
  userId: string,
  input: CreateCampaignInput,
): Promise<Campaign> {
  const business = await getOwnedBusiness(context, userId, input.businessId);
  assertValidPeriod(input);
  await consumeDailyCap(context, userId, 'campaigns');

  const id = await insertCampaign(context.db, business, input, context.now);
  await replaceAttachments(
    context.db,
    userId,
    { type: 'campaign', id },
    { imageUrl: input.imageUrl },
  );
  await screenContent(context, 'campaign', id);
  return getCampaign(context, userId, id);
}

async function lockOwnedCampaign(context: Context, userId: string, id: string): Promise<Campaign> {
  await lockCampaign(context.db, id);
  const campaign = await getCampaign(context, userId, id);
  if (campaign.business.ownerId !== userId) throw new ApiError('forbidden');
  return campaign;
}

export async function updateCampaign(
  context: Context,
  userId: string,
  id: string,
  changes: UpdateCampaignInput,
): Promise<Campaign> {
  const fields = { ...(await lockOwnedCampaign(context, userId, id)), ...changes };
  assertValidPeriod(fields);

  await updateCampaignRow(context.db, id, fields);
  await replaceAttachments(
    context.db,
    userId,
    { type: 'campaign', id },
    { imageUrl: fields.imageUrl },
  );
  await screenContent(context, 'campaign', id);
  return getCampaign(context, userId, id);
}

export async function deleteCampaign(context: Context, userId: string, id: string): Promise<void> {
  await lockOwnedCampaign(context, userId, id);
  await deleteCampaignRow(context.db, id);
  await deleteAttachments(context.db, { type: 'campaign', id });
}
