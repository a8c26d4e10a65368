import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api';

import { Illustration } from '../media/Illustration';
import { Text } from '../primitives/Text';

/** Fills its parent. `message` says what the user can do instead. */
export function MapPlaceholder({ message }: { message: string }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View className="flex-1 items-center justify-center gap-1 bg-primaryTint p-4">
      <Illustration name="worldMap" size={72} />
      <Text weight="semibold" className="text-center">
        {isOnline ? 'The map isn’t available' : 'The map needs a connection'}
      </Text>
      <Text variant="detail" color="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
