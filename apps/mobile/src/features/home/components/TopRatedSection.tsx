import type { Business } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BusinessCard } from '@/features/businesses';
import { hrefs } from '@/lib';
import { HorizontalList, SectionHeader } from '@/ui';

export function TopRatedSection({ businesses }: { businesses: Business[] }): ReactNode {
  if (businesses.length === 0) return null;
  const hasRatings = businesses.some((business) => business.ratingCount > 0);
  return (
    <View>
      <SectionHeader
        variant="title"
        title={hasRatings ? 'Top rated' : 'Places to discover'}
        onAction={() => router.navigate(hrefs.search({ sort: 'rating' }))}
        className="px-4"
      />
      <HorizontalList
        items={businesses}
        renderItem={(business) => <BusinessCard business={business} />}
      />
    </View>
  );
}
