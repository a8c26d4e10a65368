import type { Publisher } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BusinessImage } from '@/features/businesses';
import { hrefs } from '@/lib';
import { Icon, RatingLine, Text, Touchable } from '@/ui';

/** The link from a campaign or an event to its business. */
export function PublisherRow({ business }: { business: Publisher }): ReactNode {
  return (
    <Touchable
      onPress={() => router.navigate(hrefs.business(business.id))}
      className="flex-row items-center gap-3 rounded-md bg-page p-3"
    >
      <BusinessImage business={business} className="size-12 rounded-sm" />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {business.name}
        </Text>
        <RatingLine
          ratingAvg={business.ratingAvg}
          ratingCount={business.ratingCount}
          details={[business.categoryName]}
        />
      </View>
      <Icon name="chevron-forward" size={18} color="subtle" />
    </Touchable>
  );
}
