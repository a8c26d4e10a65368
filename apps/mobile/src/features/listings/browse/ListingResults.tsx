import { LISTING_KINDS } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentCity } from '@/features/cities';
import { useDisclosure } from '@/lib';
import { Chip, OptionSheet } from '@/ui';

import { KINDS } from '../kinds';
import { changeKind, type FilterProps } from './filters';
import { QuickFilters } from './QuickFilters';
import { ResultsList } from './ResultsList';

const KIND_OPTIONS = [
  { value: undefined, label: 'All categories' },
  ...LISTING_KINDS.map((kind) => ({ value: kind, label: KINDS[kind].pluralLabel })),
];

interface ListingResultsProps extends FilterProps {
  onClearSearchText: () => void;
}

/** The Listings tab of Search. */
export function ListingResults({
  onClearSearchText,
  ...filterProps
}: ListingResultsProps): ReactNode {
  const { filters, searchText, onFiltersChange } = filterProps;
  const city = useCurrentCity();
  const kindSheet = useDisclosure();
  const { kind } = filters;

  return (
    <View className="flex-1">
      <QuickFilters {...filterProps}>
        <Chip
          label={kind ? KINDS[kind].pluralLabel : 'Category'}
          isSelected={kind !== undefined}
          onPress={kindSheet.onOpen}
        />
      </QuickFilters>
      <ResultsList
        key={`${city.id}:${kind}`}
        search={{ ...filters, cityId: city.id, q: searchText }}
        onSortChange={(sort) => onFiltersChange({ ...filters, sort })}
        onClearFilters={() => onFiltersChange({ sort: filters.sort })}
        onClearSearchText={onClearSearchText}
      />
      <OptionSheet
        {...kindSheet}
        title="Category"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(newKind) => onFiltersChange(changeKind(filters, newKind))}
      />
    </View>
  );
}
