import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OwnedBusinessGate } from '@/features/promotions';
import { ScreenQueryBoundary } from '@/ui';

import { CampaignForm } from '../components/CampaignForm';
import { useCampaign } from '../hooks';

export function NewCampaignScreen(): ReactNode {
  const { businessId } = useLocalSearchParams<{ businessId: string }>();
  return (
    <OwnedBusinessGate businessId={businessId}>
      {(business) => <CampaignForm business={business} />}
    </OwnedBusinessGate>
  );
}

export function EditCampaignScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCampaign(id);
  return (
    <ScreenQueryBoundary query={query} layout="form">
      {(campaign) => (
        <OwnedBusinessGate businessId={campaign.businessId}>
          {(business) => <CampaignForm business={business} campaign={campaign} />}
        </OwnedBusinessGate>
      )}
    </ScreenQueryBoundary>
  );
}
