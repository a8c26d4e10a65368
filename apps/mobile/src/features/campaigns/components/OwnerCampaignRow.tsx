import type { Campaign } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Cover, Text, TouchableCard } from '@/ui';

import { formatCampaignDates, getCampaignStatusBadge } from '../formatCampaign';
import { useOpenCampaign } from '../hooks';

export function OwnerCampaignRow({ campaign, now }: { campaign: Campaign; now: Date }): ReactNode {
  const openCampaign = useOpenCampaign();
  return (
    <TouchableCard
      onPress={() => openCampaign(campaign)}
      className="flex-row items-center gap-3 p-3"
    >
      <Cover
        url={campaign.imageUrl}
        illustration="tag"
        gradientKey={campaign.id}
        className="size-20 rounded-md"
      />
      <View className="flex-1 gap-1.5">
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {campaign.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge {...getCampaignStatusBadge(campaign, now)} />
          <Text variant="meta" color="subtle">
            {formatCampaignDates(campaign)}
          </Text>
        </View>
      </View>
    </TouchableCard>
  );
}
