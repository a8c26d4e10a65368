import { LISTING_KINDS } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentCity } from '@/features/cities';
import { useDisclosure } from '@/lib';
import { Chip, OptionSheet } from '@/ui';

import { KINDS } from '../kinds';
import { changeKind } from './filters';
import { QuickFilters } from './QuickFilters';
import { ResultsList } from './ResultsList';
import { useListingFilters } from './useListingFilters';

const KIND_OPTIONS = [
  { value: undefined, label: 'All categories' },
  ...LISTING_KINDS.map((kind) => ({ value: kind, label: KINDS[kind].pluralLabel })),
];

interface ListingResultsProps {
  /** The debounced text of the search box. */
  query: string;
  onClearQuery?: () => void;
}

/** The Listings tab of Search. */
export function ListingResults({ query, onClearQuery }: ListingResultsProps): ReactNode {
  const city = useCurrentCity();
  const [filters, setFilters] = useListingFilters();
  const kindSheet = useDisclosure();
  const { kind } = filters;
  const searchText = query.trim() || undefined;

  return (
    <View className="flex-1">
      <QuickFilters filters={filters} searchText={searchText} onChange={setFilters}>
        <Chip
          label={kind ? KINDS[kind].pluralLabel : 'Category'}
          isSelected={kind !== undefined}
          onPress={kindSheet.onOpen}
        />
      </QuickFilters>
      <ResultsList
        key={`${city.id}:${kind}`}
        search={{ ...filters, cityId: city.id, q: searchText }}
        onSortChange={(sort) => setFilters({ ...filters, sort })}
        onClearFilters={() => setFilters({ sort: filters.sort })}
        onClearSearchText={onClearQuery}
      />
      <OptionSheet
        {...kindSheet}
        title="Category"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(newKind) => setFilters(changeKind(filters, newKind))}
      />
    </View>
  );
}
