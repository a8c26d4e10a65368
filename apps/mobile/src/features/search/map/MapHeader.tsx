import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

/** Fades the map out behind the status bar and the back button, which keeps both legible. */
export function MapHeader({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.page, `${colors.page}CC`, `${colors.page}00`]}
      style={{ paddingTop: insets.top, paddingBottom: 8 }}
    >
      {children}
    </LinearGradient>
  );
}
