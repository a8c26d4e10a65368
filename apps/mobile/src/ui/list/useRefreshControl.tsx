import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/api';
import { useTheme } from '@/theme';

/** Pull to refresh. Its spinner follows the user's pull, never a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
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
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
