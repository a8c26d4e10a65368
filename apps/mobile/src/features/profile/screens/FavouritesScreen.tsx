import type { FavouriteTarget } from '@townlane/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { BusinessRowsSkeleton } from '@/features/businesses';
import { useFavourites } from '@/features/favourites';
import { ListingCardsSkeleton } from '@/features/listings';
import { hrefs } from '@/lib';
import {
  EmptyState,
  Header,
  PagedList,
  Screen,
  SegmentedControl,
  SignInGate,
  type Option,
} from '@/ui';

import { FavouriteItem } from '../components/FavouriteItem';

type TargetType = FavouriteTarget['targetType'];

const TARGET_TYPE_OPTIONS: Option<TargetType>[] = [
  { value: 'business', label: 'Businesses' },
  { value: 'listing', label: 'Listings' },
];

const BROWSE_ACTIONS = {
  business: { label: 'Find businesses', onPress: () => router.navigate(hrefs.search()) },
  listing: { label: 'Browse the Market', onPress: () => router.dismissTo(hrefs.market) },
};

function FavouriteList({ targetType }: { targetType: TargetType }): ReactNode {
  const query = useFavourites(targetType);
  const isGrid = targetType === 'listing';
  return (
    <PagedList
      query={query}
      columnCount={isGrid ? 2 : 1}
      renderItem={(favourite) => <FavouriteItem favourite={favourite} />}
      skeleton={isGrid ? <ListingCardsSkeleton layout="tile" /> : <BusinessRowsSkeleton />}
      emptyState={
        <EmptyState
          illustration="heart"
          title="No favourites yet"
          message={`Tap the heart on a ${targetType} to keep it here.`}
          action={BROWSE_ACTIONS[targetType]}
        />
      }
    />
  );
}

export function FavouritesScreen(): ReactNode {
  const [targetType, setTargetType] = useState<TargetType>('business');
  return (
    <SignInGate message="Keep the businesses and listings you like in one place.">
      <Screen header={<Header title="Favourites" />}>
        <SegmentedControl
          options={TARGET_TYPE_OPTIONS}
          value={targetType}
          onChange={setTargetType}
          className="mx-4 my-1.5"
        />
        <FavouriteList key={targetType} targetType={targetType} />
      </Screen>
    </SignInGate>
  );
}
