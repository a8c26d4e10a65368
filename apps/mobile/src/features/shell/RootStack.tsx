import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccountSync } from '@/features/account';
import { useNotificationSync } from '@/features/notifications';
import { usePendingSignInRestore } from '@/features/signIn';
import { useDevicePositionRefresh } from '@/ui';

import { RouteIdGate } from './RouteIdGate';

// From iOS 26 a swipe anywhere goes back, and competes with the map, the gallery and the chart.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// A native modal would cover the sheets and toasts at the root, so these are cards that slide up.
const MODAL_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
} as const;

/** Work that runs for as long as the app is open. */
function BackgroundTasks(): ReactNode {
  useAccountSync();
  useDevicePositionRefresh();
  useNotificationSync();
  usePendingSignInRestore();
  return null;
}

export function RootStack(): ReactNode {
  return (
    <>
      <Stack
        screenOptions={({ route }) =>
          route.name.startsWith('(modals)/') ? MODAL_OPTIONS : STACK_OPTIONS
        }
        screenLayout={({ route, children }) => <RouteIdGate route={route}>{children}</RouteIdGate>}
      />
      <BackgroundTasks />
    </>
  );
}
