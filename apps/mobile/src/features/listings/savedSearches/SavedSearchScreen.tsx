import type { Listing, SavedSearch } from '@townlane/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentUser } from '@/auth';
import { useMarkSearchSeen, useSavedSearch } from '@/features/savedSearches';
import { hrefs, navigateBack } from '@/lib';
import {
  Badge,
  CorrectedQueryNotice,
  EmptyState,
  Header,
  PagedList,
  Screen,
  ScreenQueryBoundary,
  SignInGate,
  Text,
} from '@/ui';

import { CardsSkeleton } from '../cards/CardsSkeleton';
import { ListingCard } from '../cards/ListingCard';
import { useListingSearch } from '../hooks';
import { KINDS } from '../kinds';
import { describeSavedSearch } from './describeSavedSearch';
import { SavedSearchMenu } from './SavedSearchMenu';

function MatchList({ savedSearch }: { savedSearch: SavedSearch }): ReactNode {
  const { id, search } = savedSearch;
  const userId = useCurrentUser()?.id;
  const query = useListingSearch(search);
  const { refetch } = query;
  const { mutate: markSeen } = useMarkSearchSeen();
  // The "New" badges stay for this visit, although it moves seenAt.
  const [previousSeenAt] = useState(savedSearch.seenAt);
  const layout = search.kind ? KINDS[search.kind].cardLayout : 'tile';

  useEffect(() => {
    // Cached results may lack the new matches, so only fresh ones count as seen.
    void refetch({ cancelRefetch: false }).then(({ isSuccess }) => {
      if (isSuccess) markSeen(id);
    });
  }, [id, markSeen, refetch]);

  function renderListing(listing: Listing): ReactNode {
    const isNew = (listing.publishedAt ?? '') > previousSeenAt && listing.ownerId !== userId;
    return (
      <View className="grow">
        <ListingCard listing={listing} layout={layout} />
        {isNew ? (
          <Badge tone="highlight" label="New" className="absolute -top-2 self-center" />
        ) : null}
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      columnCount={layout === 'tile' ? 2 : 1}
      header={
        <>
          <CorrectedQueryNotice text={query.data?.pages[0]?.correctedQuery ?? null} />
          <Text variant="detail" color="secondary" className="px-1 pb-1">
            {describeSavedSearch(savedSearch).summary}
          </Text>
        </>
      }
      renderItem={renderListing}
      skeleton={<CardsSkeleton layout={layout} />}
      emptyState={
        <EmptyState
          illustration="hourglass"
          title="No matches right now"
          message="New listings that fit this search will show up here."
          action={{ label: 'Browse the Market', onPress: () => router.dismissTo(hrefs.market) }}
        />
      }
    />
  );
}

export function SavedSearchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSavedSearch(id);
  return (
    <SignInGate>
      <ScreenQueryBoundary
        query={query}
        layout="cards"
        title="Saved search"
        skeleton={<CardsSkeleton layout="tile" />}
        notFoundMessage="This saved search was deleted, or belongs to another account."
      >
        {(savedSearch) => (
          <Screen
            header={
              <Header title={describeSavedSearch(savedSearch).title}>
                <SavedSearchMenu savedSearch={savedSearch} onDeleted={navigateBack} />
              </Header>
            }
          >
            <MatchList key={savedSearch.id} savedSearch={savedSearch} />
          </Screen>
        )}
      </ScreenQueryBoundary>
    </SignInGate>
  );
}
