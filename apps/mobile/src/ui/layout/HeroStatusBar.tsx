import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCRIM_GRADIENT } from '@/theme';

import { ScreenStatusBar } from './ScreenStatusBar';

/**
 * Keeps the status bar readable over a hero. A photo can have any colour, so a scrim fills the
 * parent; the cover without a photo is pale in both schemes.
 */
export function HeroStatusBar({ hasPhoto }: { hasPhoto: boolean }): ReactNode {
  if (!hasPhoto) return <ScreenStatusBar style="dark" />;
  return (
    <View className="absolute inset-0 opacity-80">
      <LinearGradient colors={SCRIM_GRADIENT} style={StyleSheet.absoluteFill} />
      <ScreenStatusBar style="light" />
    </View>
  );
}
