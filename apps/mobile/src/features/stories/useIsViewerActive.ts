import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { useIsSheetOpen } from '@/ui';

/** False while another screen or a sheet covers the viewer, or the app is in the background. */
export function useIsViewerActive(): boolean {
  const isScreenFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  // focusManager follows AppState.
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return isScreenFocused && isAppActive && !isSheetOpen;
}
