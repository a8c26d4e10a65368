import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

/** False while another screen covers this one, or the app is in the background. */
export function useIsScreenActive(): boolean {
  const isScreenFocused = useIsFocused();
  // focusManager follows AppState.
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return isScreenFocused && isAppActive;
}
