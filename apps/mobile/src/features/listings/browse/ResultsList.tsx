import type { ListingSort } from '@townlane/contract';
import type { ReactNode } from 'react';

import { getPagedItems } from '@/api';
import { SaveSearchButton } from '@/features/savedSearches';
import { CorrectedQueryNotice, PagedList, SkeletonBlock, useDevicePosition } from '@/ui';

import { CardsSkeleton } from '../cards/CardsSkeleton';
import { ListingCard } from '../cards/ListingCard';
import { useListingCount, useListingSearch } from '../hooks';
import { KINDS } from '../kinds';
import { NoListings, type NoListingsProps } from './NoListings';
import { ResultsHeader } from './ResultsHeader';

interface ResultsListProps extends NoListingsProps {
  onSortChange: (sort: ListingSort) => void;
}

/** Key it by kind and city: it shows the previous results while new ones load. */
export function ResultsList({
  search,
  onSortChange,
  ...clearHandlers
}: ResultsListProps): ReactNode {
  const position = useDevicePosition();
  const isSortedByDistance = search.sort === 'distance';
  const query = useListingSearch(isSortedByDistance ? { ...search, ...position } : search);
  const loadedCount = getPagedItems(query.data).length;
  const totalCount = useListingCount(search, query.hasNextPage).data?.count;
  const count = query.hasNextPage || query.isPlaceholderData ? totalCount : loadedCount;
  const correctedQuery = query.data?.pages[0]?.correctedQuery ?? null;
  const layout = search.kind ? KINDS[search.kind].cardLayout : 'tile';

  return (
    <PagedList
      query={query}
      scrollResetKey={JSON.stringify(search)}
      columnCount={layout === 'tile' ? 2 : 1}
      header={
        loadedCount > 0 ? (
          <>
            <CorrectedQueryNotice text={correctedQuery} />
            <ResultsHeader
              search={{ ...search, q: correctedQuery ?? search.q }}
              count={count}
              onSortChange={onSortChange}
            />
          </>
        ) : null
      }
      renderItem={(listing) => (
        <ListingCard listing={listing} layout={layout} showsDistance={isSortedByDistance} />
      )}
      skeleton={
        <>
          <SkeletonBlock className="mb-3.5 mt-2 h-4 w-20 rounded-xs" />
          <CardsSkeleton layout={layout} />
        </>
      }
      emptyState={
        <>
          <NoListings search={search} {...clearHandlers} />
          <SaveSearchButton search={search} variant="full" />
        </>
      }
    />
  );
}
