import type { Business } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui';

import { BusinessImage } from './BusinessImage';

/** Names the business that a form or a card is about. */
export function BusinessSummary({ business }: { business: Business }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <BusinessImage business={business} className="size-14 rounded-md" />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {business.name}
        </Text>
        <Text variant="meta" color="subtle">
          {business.categoryName} · {business.district ?? business.cityName}
        </Text>
      </View>
    </View>
  );
}
