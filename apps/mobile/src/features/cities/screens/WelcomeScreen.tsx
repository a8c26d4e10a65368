import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightThemeScope, MAX_CONTROL_FONT_SCALE, useHasLargeText } from '@/theme';
import { OfflineBanner, SearchBar, Skyline, Text, Wordmark } from '@/ui';

import { CityPickerContent } from '../components/CityPickerContent';
import { useSetCurrentCity } from '../hooks';

/** The city picker of the first launch. */
export function WelcomeScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const setCurrentCity = useSetCurrentCity();
  const [searchText, setSearchText] = useState('');

  return (
    <View className="flex-1 gap-2 bg-page">
      <StatusBar style="light" />
      <View
        className="overflow-hidden rounded-b-xl px-4 pb-4"
        style={{ paddingTop: insets.top + 12 }}
      >
        <Skyline />
        <Wordmark color="white" />
        <Text
          role="heading"
          variant="display"
          color="white"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="mt-6"
        >
          Choose your city
        </Text>
        {/* The header does not scroll, and must leave room for results above the keyboard. */}
        {hasLargeText ? (
          <View className="h-4" />
        ) : (
          <Text variant="label" color="white" className="mb-5 mt-1 max-w-56">
            Find local businesses, listings and quotes near you.
          </Text>
        )}
        <LightThemeScope>
          <SearchBar placeholder="Search cities" value={searchText} onChangeText={setSearchText} />
        </LightThemeScope>
      </View>
      <OfflineBanner message="You’re offline. Connect to choose a city." />
      <CityPickerContent searchText={searchText} onSelect={setCurrentCity} />
    </View>
  );
}
