import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OwnedBusinessGate } from '@/features/promotions';
import { ScreenQueryBoundary } from '@/ui';

import { StoryForm } from '../components/StoryForm';
import { useStoryGroup } from '../hooks';

export function NewStoryScreen(): ReactNode {
  const { businessId, campaignId } = useLocalSearchParams<{
    businessId: string;
    campaignId?: string;
  }>();
  const query = useStoryGroup(businessId);
  return (
    <OwnedBusinessGate businessId={businessId}>
      {(business) => (
        <ScreenQueryBoundary query={query} layout="form">
          {({ stories }) => (
            <StoryForm
              business={business}
              activeStoryCount={stories.length}
              initialCampaignId={campaignId ?? null}
            />
          )}
        </ScreenQueryBoundary>
      )}
    </OwnedBusinessGate>
  );
}
