import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance } from 'react-native';

import { usePreference } from '@/runtime';

/** Makes the platform's pickers, share sheet and navigation bar follow the chosen appearance. */
export function NativeAppearance({ children }: PropsWithChildren): ReactNode {
  const appearance = usePreference('appearance');
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  return children;
}
