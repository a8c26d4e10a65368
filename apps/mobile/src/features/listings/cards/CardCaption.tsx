import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui';

import type { CardBodyProps } from './types';

/** A long location is cut short, and the detail after it stays whole. */
export function CardCaption({ caption }: Pick<CardBodyProps, 'caption'>): ReactNode {
  const [location, detail] = caption;
  return (
    <View className="flex-row gap-1">
      <Text variant="meta" color="subtle" numberOfLines={1} className="shrink">
        {location}
      </Text>
      <Text variant="meta" color="subtle" numberOfLines={1} className="shrink-0">
        · {detail}
      </Text>
    </View>
  );
}
