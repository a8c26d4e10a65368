import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { hrefs } from '@/lib';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';
import { Icon, Text, Touchable } from '@/ui';

const PLACEHOLDER = 'Plumbers, pizza, apartments, jobs';

export function SearchButton(): ReactNode {
  return (
    <Touchable
      aria-label={`Search: ${PLACEHOLDER}`}
      onPress={() => router.navigate(hrefs.search())}
      className="h-12 flex-row items-center gap-2 rounded-full bg-card px-4"
    >
      <Icon name="search" size={19} color="secondary" />
      <Text
        variant="label"
        color="subtle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="flex-1"
      >
        {PLACEHOLDER}
      </Text>
    </Touchable>
  );
}
