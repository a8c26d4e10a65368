import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  header: ReactNode;
  background?: 'page' | 'card';
  offlineMessage?: string;
  children: ReactNode;
}

/** A full screen: the top inset, a header, the offline banner and the content. */
export function Screen({
  header,
  background = 'page',
  offlineMessage,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${background === 'page' ? 'bg-page' : 'bg-card'}`}
      style={{ paddingTop: insets.top }}
    >
      {header}
      <OfflineBanner message={offlineMessage} />
      <View className="flex-1">{children}</View>
    </View>
  );
}
