import { MAX_SAVED_SEARCHES } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getPagedItems } from '@/api';
import { useSavedSearches } from '@/features/savedSearches';
import { formatInteger, hrefs } from '@/lib';
import {
  EmptyState,
  Header,
  IconButton,
  PagedList,
  RowsSkeleton,
  Screen,
  SignInGate,
  Text,
} from '@/ui';

import { SavedSearchRow } from './SavedSearchRow';

function openListingSearch(): void {
  router.navigate(hrefs.search({ tab: 'listings' }));
}

export function SavedSearchesScreen(): ReactNode {
  const query = useSavedSearches();
  const count = getPagedItems(query.data).length;
  return (
    <SignInGate message="Save a search, and hear when something new matches it.">
      <Screen
        header={
          <Header title="Saved searches">
            <IconButton icon="add" color="primary" label="New search" onPress={openListingSearch} />
          </Header>
        }
      >
        <PagedList
          query={query}
          header={
            count > 0 ? (
              <Text variant="detail" color="secondary" className="px-1">
                {formatInteger(count)} of {formatInteger(MAX_SAVED_SEARCHES)} saved
              </Text>
            ) : null
          }
          renderItem={(savedSearch) => <SavedSearchRow savedSearch={savedSearch} />}
          skeleton={<RowsSkeleton imageClassName="size-[76px] rounded-md" count={4} />}
          emptyState={
            <EmptyState
              illustration="magnifier"
              title="No saved searches yet"
              message="Search the Market and tap Save. We’ll tell you when something new matches."
              action={{ label: 'Search listings', onPress: openListingSearch }}
            />
          }
        />
      </Screen>
    </SignInGate>
  );
}
