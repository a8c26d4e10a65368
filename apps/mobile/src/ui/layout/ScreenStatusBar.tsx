import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Sets the colour of the status bar's icons, only while its screen is focused. */
export function ScreenStatusBar({ style }: { style: 'light' | 'dark' }): ReactNode {
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar style={style} /> : null;
}
