import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

const VERTICAL_PADDING = 8;

interface OfflineBannerProps {
  message?: string;
  /** For a banner at the bottom edge of the screen. */
  bottomInset?: number;
}

export function OfflineBanner({
  message = 'You’re offline. Connect to make changes.',
  bottomInset = 0,
}: OfflineBannerProps): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View
      role="alert"
      className="flex-row items-center justify-center gap-1.5 bg-warningTint px-3"
      style={{ paddingTop: VERTICAL_PADDING, paddingBottom: VERTICAL_PADDING + bottomInset }}
    >
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text
        variant="meta"
        weight="medium"
        color="warning"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink"
      >
        {message}
      </Text>
    </View>
  );
}
