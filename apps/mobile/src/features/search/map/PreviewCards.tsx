import type { BusinessCluster } from '@townlane/contract';
import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { getPagedItems, type PagedQuery } from '@/api';
import { BusinessRow, BusinessRowsSkeleton } from '@/features/businesses';
import { GUTTER, SHADOWS } from '@/theme';
import { Card, Row } from '@/ui';

import { useBusinessSearch, useFilterQuery } from '../hooks';
import type { ResultsProps } from '../components/resultsProps';

const CARD_GAP = 8;
// Narrows each of several cards, so that the next one shows.
const NEXT_CARD_WIDTH = 20;

export interface PreviewCardsProps extends Pick<
  ResultsProps,
  'text' | 'filters' | 'onOpenBusiness'
> {
  cluster: BusinessCluster;
}

function PreviewFallback({ query }: { query: PagedQuery<unknown> }): ReactNode {
  if (query.isFetching) return <BusinessRowsSkeleton count={1} />;
  return (
    <Card className="py-2">
      {query.isError ? (
        <Row icon="refresh" label="That didn’t load. Retry" onPress={query.refetch} />
      ) : (
        <Row icon="information-circle-outline" label="No longer available" />
      )}
    </Card>
  );
}

/** The businesses under one marker, side by side. */
export function PreviewCards({
  text,
  filters,
  cluster,
  onOpenBusiness,
}: PreviewCardsProps): ReactNode {
  const { width } = useWindowDimensions();
  const query = useBusinessSearch(
    { ...useFilterQuery(text, filters), ...cluster.bounds },
    filters.sort,
  );
  const businesses = getPagedItems(query.data);
  const isDistanceFromDevice = !query.data?.pages[0]?.isDistanceFromCityCenter;
  const cardWidth = width - 2 * GUTTER - (businesses.length > 1 ? NEXT_CARD_WIDTH : 0);

  if (businesses.length === 0) {
    return (
      <View className="px-4 pb-3">
        <PreviewFallback query={query} />
      </View>
    );
  }
  return (
    <FlatList
      horizontal
      data={businesses}
      renderItem={({ item }) => (
        <View
          className="self-end rounded-lg border border-divider bg-card"
          style={[SHADOWS.card, { width: cardWidth }]}
        >
          <BusinessRow
            business={item}
            showsDistance={isDistanceFromDevice}
            onOpen={onOpenBusiness}
          />
        </View>
      )}
      contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom: 12 }}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      onEndReached={query.loadMore}
    />
  );
}
