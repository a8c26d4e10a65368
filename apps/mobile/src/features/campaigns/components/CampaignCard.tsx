import type { Campaign } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BusinessImage } from '@/features/businesses';
import { useHasLargeText } from '@/theme';
import { Badge, Card, Cover, Skeleton, SkeletonBlock, Text, TouchableCard } from '@/ui';

import { formatCampaignTiming } from '../formatCampaign';
import { useOpenCampaign } from '../hooks';

export function CampaignCard({ campaign, now }: { campaign: Campaign; now: Date }): ReactNode {
  const openCampaign = useOpenCampaign();
  const hasLargeText = useHasLargeText();
  return (
    <TouchableCard onPress={() => openCampaign(campaign)} containerClassName="grow">
      <Cover
        url={campaign.imageUrl}
        illustration="tag"
        gradientKey={campaign.id}
        className="aspect-video rounded-t-lg"
      >
        {campaign.badge ? (
          <Badge tone="overlay" label={campaign.badge} className="absolute inset-x-3 top-3" />
        ) : null}
      </Cover>
      <View className="grow justify-between gap-2 p-3.5">
        <Text weight="semibold" numberOfLines={2}>
          {campaign.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <BusinessImage business={campaign.business} className="size-6 rounded-full" />
          <Text variant="meta" color="secondary" numberOfLines={1} className="flex-1">
            {campaign.business.name}
          </Text>
          <Text
            variant="meta"
            weight="semibold"
            color="highlight"
            className={hasLargeText ? 'w-full' : 'max-w-[60%]'}
          >
            {formatCampaignTiming(campaign, now)}
          </Text>
        </View>
      </View>
    </TouchableCard>
  );
}

export function CampaignCardsSkeleton(): ReactNode {
  return (
    <Skeleton count={3}>
      <Card>
        <SkeletonBlock className="aspect-video rounded-t-lg" />
        <View className="gap-4 p-4">
          <SkeletonBlock className="h-5 w-4/5 rounded-xs" />
          <SkeletonBlock className="h-4 w-2/5 rounded-xs" />
        </View>
      </Card>
    </Skeleton>
  );
}
