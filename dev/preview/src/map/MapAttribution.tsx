import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui';

export function MapAttribution({ bottomInset = 0 }: { bottomInset?: number }): ReactNode {
  return (
    <View className="absolute left-1.5 rounded-xs bg-card px-1" style={{ bottom: bottomInset + 2 }}>
      <Text color="subtle" allowFontScaling={false} style={{ fontSize: 8, lineHeight: 11 }}>
        © OpenStreetMap
      </Text>
    </View>
  );
}
