import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '@/theme';

const FOOTER_PADDING = 12;

/** A row of actions at the bottom edge. Place it after the scrolling content. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center gap-3 border-t border-divider bg-card px-4"
      style={[
        SHADOWS.footer,
        { paddingTop: FOOTER_PADDING, paddingBottom: insets.bottom + FOOTER_PADDING },
      ]}
    >
      {children}
    </View>
  );
}
