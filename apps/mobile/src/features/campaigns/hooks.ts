import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Campaign, CreateCampaignInput } from '@townlane/contract';
import { router } from 'expo-router';

import {
  INLINE_ERROR_META,
  invalidateScopes,
  seedQuery,
  usePagedQuery,
  type CreateRequest,
  type PagedQuery,
  type QueryScope,
  type ScopedQueryKey,
} from '@/api';
import { useCurrentUser } from '@/auth';
import { dropEndedItems, dropEndedPageItems } from '@/features/promotions';
import { hrefs } from '@/lib';
import { useApi, useRuntime } from '@/runtime';

import {
  createCampaign,
  deleteCampaign,
  fetchBusinessCampaigns,
  fetchCampaign,
  fetchCityCampaigns,
  updateCampaign,
} from './api';

const CAMPAIGN_SCOPES: QueryScope[] = [
  'campaigns',
  'stories',
  'businesses',
  'favourites',
  'dashboard',
  'home',
];

function getCampaignQueryKey(campaignId: string): ScopedQueryKey {
  return ['campaigns', 'detail', campaignId];
}

export function useCityCampaigns(cityId: number, now: Date): PagedQuery<Campaign> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['campaigns', 'city', cityId],
    fetchPage: (cursor) => fetchCityCampaigns(api, cityId, cursor),
    selectPage: (page) => dropEndedPageItems(page, now),
  });
}

export function useOwnerCampaigns(businessId: string): PagedQuery<Campaign> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['campaigns', 'owner', businessId],
    fetchPage: (cursor) => fetchBusinessCampaigns(api, businessId, { all: true, cursor }),
    enabled: useCurrentUser() !== null,
  });
}

/** Empty until the campaigns have loaded. */
export function useRunningCampaigns(businessId: string, now: Date): Campaign[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['campaigns', 'business', businessId],
    queryFn: () => fetchBusinessCampaigns(api, businessId),
  });
  return dropEndedItems(data?.items ?? [], now);
}

export function useCampaign(campaignId: string): UseQueryResult<Campaign> {
  const api = useApi();
  return useQuery({
    queryKey: getCampaignQueryKey(campaignId),
    queryFn: () => fetchCampaign(api, campaignId),
  });
}

/** Opens a campaign's screen, which paints at once from the list's copy and then refetches. */
export function useOpenCampaign(): (campaign: Campaign) => void {
  const queryClient = useQueryClient();
  return (campaign) => {
    seedQuery(queryClient, getCampaignQueryKey(campaign.id), campaign);
    router.navigate(hrefs.campaign(campaign.id));
  };
}

/** Updates the campaign with `campaignId`, or creates one without it. */
export function useSaveCampaign(
  campaignId: string | undefined,
): UseMutationResult<Campaign, Error, CreateRequest<CreateCampaignInput>> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (request) =>
      campaignId ? updateCampaign(api, campaignId, request.input) : createCampaign(api, request),
    meta: INLINE_ERROR_META,
    onSuccess(campaign) {
      queryClient.setQueryData(getCampaignQueryKey(campaign.id), campaign);
      invalidateScopes(queryClient, CAMPAIGN_SCOPES);
    },
  });
}

export function useDeleteCampaign(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (campaignId) => deleteCampaign(api, campaignId),
    onSuccess: () => invalidateScopes(queryClient, CAMPAIGN_SCOPES),
  });
}
