import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui';

interface CardHeadingProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function CardHeading({ leading, title, subtitle, children }: CardHeadingProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="meta" color="subtle" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
