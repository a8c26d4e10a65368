import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { OwnedBusinessGate } from '@/features/promotions';
import { hrefs, useCurrentTime } from '@/lib';
import { EmptyState, Header, IconButton, PagedList, RowsSkeleton, Screen } from '@/ui';

import { OwnerCampaignRow } from '../components/OwnerCampaignRow';
import { useOwnerCampaigns } from '../hooks';

function OwnerCampaigns({ businessId }: { businessId: string }): ReactNode {
  const query = useOwnerCampaigns(businessId);
  const now = useCurrentTime();
  const guardWrite = useWriteGuard();
  const openForm = (): void => guardWrite(() => router.navigate(hrefs.newCampaign(businessId)));

  return (
    <Screen
      header={
        <Header title="My campaigns">
          <IconButton icon="add" label="New campaign" color="primary" onPress={openForm} />
        </Header>
      }
    >
      <PagedList
        query={query}
        renderItem={(campaign) => <OwnerCampaignRow campaign={campaign} now={now} />}
        skeleton={<RowsSkeleton imageClassName="size-20 rounded-md" count={4} />}
        emptyState={
          <EmptyState
            illustration="tag"
            title="Run your first campaign"
            message="A special offer shows on Home, in search results and on your page. It’s free."
            action={{ label: 'Create a campaign', onPress: openForm }}
          />
        }
      />
    </Screen>
  );
}

export function OwnerCampaignsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OwnedBusinessGate businessId={id} layout="cards">
      {() => <OwnerCampaigns businessId={id} />}
    </OwnedBusinessGate>
  );
}
