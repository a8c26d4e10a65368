import type { ListingFilters } from '@townlane/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useCurrentCity } from '@/features/cities';
import { hrefs } from '@/lib';
import { Chip, ChipRow, IconButton, SegmentedControl } from '@/ui';

import {
  countActiveFilters,
  DEAL_FILTER_OPTIONS,
  FILTERS,
  getFilterLabel,
  hasDealFilter,
  listFilterNames,
  type FilterName,
} from './filters';
import { FilterSheet } from './FilterSheet';

interface QuickFiltersProps {
  filters: ListingFilters;
  searchText?: string;
  onChange: (filters: ListingFilters) => void;
  /** Chips that come first. */
  children?: ReactNode;
}

export function QuickFilters({
  filters,
  searchText,
  onChange,
  children,
}: QuickFiltersProps): ReactNode {
  const city = useCurrentCity();
  const [sheet, setSheet] = useState<{ name: FilterName | 'all'; key: number } | null>(null);
  const activeCount = countActiveFilters(filters, city.currency);

  function openSheet(name: FilterName | 'all'): void {
    setSheet({ name, key: (sheet?.key ?? 0) + 1 });
  }

  return (
    <>
      <ChipRow>
        <IconButton
          icon="options-outline"
          variant="card"
          label={activeCount > 0 ? `Filters, ${activeCount} in use` : 'Filters'}
          badgeCount={activeCount}
          onPress={() => openSheet('all')}
        />
        {children}
        {hasDealFilter(filters) ? (
          <SegmentedControl
            size="small"
            options={DEAL_FILTER_OPTIONS}
            value={filters.dealType ?? null}
            onChange={(dealType) => onChange({ ...filters, dealType: dealType ?? undefined })}
          />
        ) : null}
        <Chip label={city.name} onPress={() => router.push(hrefs.cityPicker)} />
        {listFilterNames(filters.kind).map((name) => {
          const valueLabel = FILTERS[name].formatValue(filters, city.currency);
          return (
            <Chip
              key={name}
              label={valueLabel ?? getFilterLabel(name, filters.kind)}
              isSelected={valueLabel !== null}
              onPress={() => openSheet(name)}
            />
          );
        })}
      </ChipRow>
      {sheet ? (
        <FilterSheet
          key={sheet.key}
          name={sheet.name}
          filters={filters}
          searchText={searchText}
          onApply={onChange}
        />
      ) : null}
    </>
  );
}
