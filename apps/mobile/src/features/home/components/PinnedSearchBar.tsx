import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightThemeScope, SKYLINE_COLORS } from '@/theme';
import { OfflineBanner } from '@/ui';

import { SearchButton } from './SearchButton';

/** The search button's height plus the hero's padding beneath it. */
export const PINNED_SEARCH_BAR_HEIGHT = 64;

/** Takes over from the hero's search button when that scrolls under the status bar. */
export function PinnedSearchBar(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 top-0">
      <View
        className="px-4 pb-3"
        style={{ paddingTop: insets.top + 4, backgroundColor: SKYLINE_COLORS.skyTop }}
      >
        <LightThemeScope>
          <SearchButton />
        </LightThemeScope>
      </View>
      <OfflineBanner />
    </View>
  );
}
