import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export function OfflineBanner({
  message = 'You’re offline. Changes need a connection.',
}: {
  message?: string;
}): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View
      role="alert"
      className="flex-row items-center justify-center gap-2 bg-warningTint px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="meta" weight="medium" color="warning" className="shrink">
        {message}
      </Text>
    </View>
  );
}
