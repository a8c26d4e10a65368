import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useCurrentCity } from '@/features/cities';
import { hrefs } from '@/lib';
import { Chip, ChipRow, SegmentedControl } from '@/ui';

import {
  DEAL_FILTER_OPTIONS,
  FILTERS,
  getFilterLabel,
  hasDealFilter,
  listFilterNames,
  type FilterName,
  type FilterProps,
} from './filters';
import { FilterSheet } from './FilterSheet';

interface QuickFiltersProps extends FilterProps {
  /** Controls that come first. */
  children: ReactNode;
}

export function QuickFilters({ children, ...filterProps }: QuickFiltersProps): ReactNode {
  const { filters, onFiltersChange } = filterProps;
  const city = useCurrentCity();
  const [sheet, setSheet] = useState<{ name: FilterName; key: number } | null>(null);

  function openSheet(name: FilterName): void {
    setSheet({ name, key: (sheet?.key ?? 0) + 1 });
  }

  return (
    <>
      <ChipRow>
        {children}
        {hasDealFilter(filters) ? (
          <SegmentedControl
            size="small"
            options={DEAL_FILTER_OPTIONS}
            value={filters.dealType ?? null}
            onChange={(dealType) =>
              onFiltersChange({ ...filters, dealType: dealType ?? undefined })
            }
          />
        ) : null}
        <Chip label={city.name} onPress={() => router.navigate(hrefs.cityPicker)} />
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
      {sheet ? <FilterSheet key={sheet.key} {...filterProps} name={sheet.name} /> : null}
    </>
  );
}
