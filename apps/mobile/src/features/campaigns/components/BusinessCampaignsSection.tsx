import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentTime } from '@/lib';
import { Icon, Text, Touchable } from '@/ui';

import { formatCampaignTiming } from '../formatCampaign';
import { useOpenCampaign, useRunningCampaigns } from '../hooks';

/** The running campaigns on a business's page. Renders nothing without any. */
export function BusinessCampaignsSection({ businessId }: { businessId: string }): ReactNode {
  const now = useCurrentTime();
  const campaigns = useRunningCampaigns(businessId, now);
  const openCampaign = useOpenCampaign();
  if (campaigns.length === 0) return null;

  return (
    <View className="gap-2 px-4">
      {campaigns.map((campaign) => (
        <Touchable
          key={campaign.id}
          onPress={() => openCampaign(campaign)}
          className="flex-row items-center gap-3 rounded-md bg-highlightTint px-3.5 py-3"
        >
          <Icon name="pricetag" color="highlight" />
          <View className="flex-1">
            <Text variant="label" weight="semibold" numberOfLines={2}>
              {campaign.title}
            </Text>
            <Text variant="meta" color="secondary">
              {formatCampaignTiming(campaign, now)}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="highlight" />
        </Touchable>
      ))}
    </View>
  );
}
