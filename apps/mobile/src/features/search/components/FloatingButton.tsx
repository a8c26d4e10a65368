import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/theme';
import { Button } from '@/ui';

/** A pill that floats over the list or the map. */
export function FloatingButton(props: Omit<ComponentProps<typeof Button>, 'size'>): ReactNode {
  return (
    <View className="rounded-full bg-card" style={SHADOWS.floating}>
      <Button {...props} size="small" />
    </View>
  );
}
