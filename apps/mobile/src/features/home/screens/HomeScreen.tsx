import type { City } from '@townlane/contract';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentCity } from '@/features/cities';
import { SKYLINE_COLORS } from '@/theme';
import {
  ScreenStatusBar,
  OfflineBanner,
  QueryBoundary,
  useBottomPadding,
  useRefetchOnFocus,
  useRefreshControl,
} from '@/ui';

import { Hero } from '../components/Hero';
import { HomeSections } from '../components/HomeSections';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { PINNED_SEARCH_BAR_HEIGHT, PinnedSearchBar } from '../components/PinnedSearchBar';
import { useHome } from '../hooks';

function CityHome({ city }: { city: City }): ReactNode {
  const query = useHome(city.id);
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(query.refetch, insets.top);
  const scrollRef = useRef<ScrollView>(null);
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [isSearchPinned, setIsSearchPinned] = useState(false);
  const pinOffset = heroHeight - PINNED_SEARCH_BAR_HEIGHT - insets.top;
  useRefetchOnFocus(query);
  useScrollToTop(scrollRef);

  return (
    <View className="flex-1">
      <ScreenStatusBar style="light" />
      {/* Continues the sky above the hero when iOS overscrolls. */}
      <View
        className="absolute inset-x-0 top-0 h-1/2"
        style={{ backgroundColor: SKYLINE_COLORS.skyTop }}
      />
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={{ flexGrow: 1 }}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={(event) => setIsSearchPinned(event.nativeEvent.contentOffset.y > pinOffset)}
      >
        <View className="grow gap-3 bg-page" style={{ paddingBottom }}>
          <View onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}>
            <Hero cityName={city.name} />
          </View>
          <OfflineBanner />
          <QueryBoundary query={query} skeleton={<HomeSkeleton />}>
            {(home) => <HomeSections home={home} />}
          </QueryBoundary>
        </View>
      </ScrollView>
      {isSearchPinned ? <PinnedSearchBar /> : null}
    </View>
  );
}

export function HomeScreen(): ReactNode {
  const city = useCurrentCity();
  // The key returns to the top when the city changes.
  return <CityHome key={city.id} city={city} />;
}
