import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useCategories } from '@/features/categories';
import { useCurrentCity } from '@/features/cities';
import {
  LightStatusBar,
  OfflineBanner,
  QueryBoundary,
  Skeleton,
  SkeletonBlock,
  useBottomPadding,
} from '@/ui';

import { CategoryGrid } from '../components/CategoryGrid';
import { Hero } from '../components/Hero';

export function HomeScreen(): ReactNode {
  const city = useCurrentCity();
  const query = useCategories();
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView>
      <LightStatusBar />
      <View className="gap-4" style={{ paddingBottom }}>
        <Hero cityName={city.name} />
        <OfflineBanner />
        <QueryBoundary
          query={query}
          skeleton={
            <Skeleton>
              <SkeletonBlock className="mx-4 h-44 rounded-lg" />
            </Skeleton>
          }
        >
          {(categories) => (
            <CategoryGrid
              categories={categories.filter((category) => category.parentId === null)}
            />
          )}
        </QueryBoundary>
      </View>
    </ScrollView>
  );
}
