import type { Campaign, CampaignFields, CreateCampaignInput, Page } from '@townlane/contract';

import type { ApiClient, CreateRequest } from '@/api';

export function fetchCityCampaigns(
  api: ApiClient,
  cityId: number,
  cursor: string | undefined,
): Promise<Page<Campaign>> {
  return api.get('/campaigns', { cityId, cursor });
}

export function fetchBusinessCampaigns(
  api: ApiClient,
  businessId: string,
  query?: { all: boolean; cursor: string | undefined },
): Promise<Page<Campaign>> {
  return api.get(`/businesses/${businessId}/campaigns`, query);
}

export function fetchCampaign(api: ApiClient, campaignId: string): Promise<Campaign> {
  return api.get(`/campaigns/${campaignId}`);
}

export function createCampaign(
  api: ApiClient,
  { input, idempotencyKey }: CreateRequest<CreateCampaignInput>,
): Promise<Campaign> {
  return api.post('/campaigns', input, { idempotencyKey });
}

export function updateCampaign(
  api: ApiClient,
  campaignId: string,
  fields: CampaignFields,
): Promise<Campaign> {
  return api.patch(`/campaigns/${campaignId}`, fields);
}

export function deleteCampaign(api: ApiClient, campaignId: string): Promise<void> {
  return api.delete(`/campaigns/${campaignId}`);
}
