import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getPagedItems } from '@/api';
import { navigateBack } from '@/lib';
import { Card, EmptyState, Header, PagedList, Screen, SkeletonRow } from '@/ui';

import type { Seller } from '../api';
import { CardsSkeleton } from '../cards/CardsSkeleton';
import { ListingTile } from '../cards/ListingCard';
import { SellerIdentity } from '../detail/SellerSection';
import { useSellerListings } from '../hooks';

export function SellerListingsScreen(): ReactNode {
  const { type, id } = useLocalSearchParams<{ type: Seller['type']; id: string }>();
  const query = useSellerListings({ type, id });
  const [firstListing] = getPagedItems(query.data);
  return (
    <Screen header={<Header title="Listings" />}>
      <PagedList
        query={query}
        columnCount={2}
        header={
          firstListing ? (
            <Card className="flex-row items-center gap-3 p-4">
              <SellerIdentity listing={firstListing} />
            </Card>
          ) : null
        }
        renderItem={(listing) => <ListingTile listing={listing} />}
        skeleton={
          <View className="gap-3">
            <Card className="p-4">
              <SkeletonRow imageClassName="my-1.5 size-12 rounded-md" />
            </Card>
            <CardsSkeleton layout="tile" />
          </View>
        }
        emptyState={
          <EmptyState
            illustration="tag"
            title="Nothing listed right now"
            message="This seller has no active listings."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        }
      />
    </Screen>
  );
}
