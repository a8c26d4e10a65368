import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentCity } from '@/features/cities';
import { hrefs, useCurrentTime } from '@/lib';
import { EmptyState, Header, PagedList, Screen } from '@/ui';

import { CampaignCard, CampaignCardsSkeleton } from '../components/CampaignCard';
import { useCityCampaigns } from '../hooks';

export function CampaignsScreen(): ReactNode {
  const city = useCurrentCity();
  const now = useCurrentTime();
  const query = useCityCampaigns(city.id, now);
  return (
    <Screen header={<Header title="Campaigns" />}>
      <PagedList
        query={query}
        renderItem={(campaign) => <CampaignCard campaign={campaign} now={now} />}
        skeleton={<CampaignCardsSkeleton />}
        emptyState={
          <EmptyState
            illustration="tag"
            title="No campaigns right now"
            message={`Special offers from businesses in ${city.name} will show up here.`}
            action={{
              label: 'Promote your business',
              onPress: () => router.navigate(hrefs.dashboard()),
            }}
          />
        }
      />
    </Screen>
  );
}
