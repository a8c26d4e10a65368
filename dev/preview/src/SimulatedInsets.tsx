import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Reserves the room of a phone's status bar and home indicator. */
export function SimulatedInsets({ children }: PropsWithChildren): ReactNode {
  return <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>;
}
