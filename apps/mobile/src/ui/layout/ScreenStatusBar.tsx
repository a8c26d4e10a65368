import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Light status bar icons for a dark hero, only while its screen is focused. */
export function LightStatusBar(): ReactNode {
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar style="light" /> : null;
}
