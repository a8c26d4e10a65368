import type { ListingSearch } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useCurrentCity } from '@/features/cities';
import { EmptyState } from '@/ui';

import { useOpenListingForm } from '../hooks';
import { KINDS } from '../kinds';
import { countActiveFilters } from './filters';

export interface NoListingsProps {
  search: ListingSearch;
  onClearFilters: () => void;
  onClearSearchText?: () => void;
}

export function NoListings({
  search,
  onClearFilters,
  onClearSearchText,
}: NoListingsProps): ReactNode {
  const city = useCurrentCity();
  const openListingForm = useOpenListingForm();
  const { kind, q } = search;

  if (countActiveFilters(search, city.currency) > 0 || (q && kind)) {
    return (
      <EmptyState
        illustration="magnifier"
        title="No listings match"
        message={`Clear the filters to see more in ${city.name}.`}
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }
  if (q) {
    return (
      <EmptyState
        illustration="magnifier"
        title={`Nothing for “${q}”`}
        message="Try a shorter or more common word."
        action={onClearSearchText && { label: 'See all listings', onPress: onClearSearchText }}
      />
    );
  }
  return (
    <EmptyState
      illustration={kind ? KINDS[kind].illustration : 'tag'}
      title={`No ${kind ? KINDS[kind].pluralLabel.toLowerCase() : 'listings'} in ${city.name} yet`}
      message="Be the first. Posting is free and takes a minute."
      action={{ label: 'Post a listing', onPress: () => openListingForm({ kind }) }}
    />
  );
}
