import type { Campaign } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { dropEndedItems } from '@/features/promotions';
import { hrefs, useCurrentTime } from '@/lib';
import { HorizontalList, InvitationCard, SectionHeader } from '@/ui';

import { CampaignCard } from './CampaignCard';

export function FeaturedCampaignsSection({ campaigns }: { campaigns: Campaign[] }): ReactNode {
  const now = useCurrentTime();
  const runningCampaigns = dropEndedItems(campaigns, now);
  const hasCampaigns = runningCampaigns.length > 0;

  return (
    <View>
      <SectionHeader
        variant="title"
        title="Featured campaigns"
        onAction={hasCampaigns ? () => router.navigate(hrefs.campaigns) : undefined}
        className="px-4"
      />
      {hasCampaigns ? (
        <HorizontalList
          items={runningCampaigns}
          renderItem={(campaign) => <CampaignCard campaign={campaign} now={now} />}
        />
      ) : (
        <InvitationCard
          illustration="tag"
          title="No campaigns yet"
          message="Own a business? Put your special offer here for free."
          onPress={() => router.navigate(hrefs.dashboard())}
          className="mx-4 mt-1"
        />
      )}
    </View>
  );
}
