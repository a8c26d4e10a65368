import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/api';
import { useTheme } from '@/theme';

// iOS draws the spinner behind the content, into which an offset moves it.
const RAISED_STYLE = Platform.select({ ios: { zIndex: 1 } });

/**
 * Pull to refresh. Its spinner follows the user's pull, never a background refetch. `topOffset`
 * keeps it clear of the status bar on a screen whose content starts beneath that.
 */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
  topOffset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // Offline, a refetch stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      tintColor={colors.subtle}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      progressViewOffset={topOffset}
      style={topOffset > 0 ? RAISED_STYLE : undefined}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
