import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotificationBell } from '@/features/notifications';
import { hrefs } from '@/lib';
import { LightThemeScope, MAX_CONTROL_FONT_SCALE } from '@/theme';
import { Icon, Skyline, Text, Touchable, Wordmark } from '@/ui';

import { SearchButton } from './SearchButton';

export function Hero({ cityName }: { cityName: string }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-4 overflow-hidden rounded-b-xl px-4 pb-4"
      style={{ paddingTop: insets.top + 2 }}
    >
      <Skyline />
      <View className="flex-row items-center gap-1">
        <Wordmark color="white" />
        <Touchable
          aria-label={`Change city, now ${cityName}`}
          onPress={() => router.navigate(hrefs.cityPicker)}
          containerClassName="ml-auto shrink py-1 pl-2"
          className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-translucentWhite px-3"
        >
          <Icon name="location" size={15} color="white" />
          <Text
            variant="detail"
            weight="semibold"
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="shrink"
          >
            {cityName}
          </Text>
          <Icon name="chevron-down" size={14} color="white" />
        </Touchable>
        <NotificationBell className="-mr-1" />
      </View>
      <Text role="heading" variant="display" color="white" maxFontSizeMultiplier={1.3}>
        {`Everything ${cityName}\nhas to offer`}
      </Text>
      <LightThemeScope>
        <SearchButton />
      </LightThemeScope>
    </View>
  );
}
