import { zodResolver } from '@hookform/resolvers/zod';
import type { ListingFilters } from '@townlane/contract';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useCurrentCity } from '@/features/cities';
import { formatCappedCount, useDebouncedValue } from '@/lib';
import { Button, ChoiceField, Sheet } from '@/ui';

import { useListingCount } from '../hooks';
import { FilterFields } from './FilterFields';
import { createFilterValues, filterFormSchema, type FilterForm } from './filterForm';
import {
  DEAL_FILTER_OPTIONS,
  FILTERS,
  getFilterLabel,
  hasDealFilter,
  listFilterNames,
  type FilterName,
  type FilterProps,
} from './filters';

interface FilterSheetProps extends FilterProps {
  /** One filter in a small sheet, or all of them in a full one. */
  name: FilterName | 'all';
}

function useApplyLabel(form: FilterForm, searchText: string | undefined, isOpen: boolean): string {
  const city = useCurrentCity();
  const values = useDebouncedValue(useWatch({ control: form.control }));
  const { data: filters, success: isValid } = filterFormSchema.safeParse(values);
  const { data } = useListingCount(
    { ...filters, cityId: city.id, q: searchText },
    isOpen && isValid,
  );
  return data && isValid ? `Show ${formatCappedCount(data.count, 'result')}` : 'Show results';
}

/** Opens when it mounts, with a copy of `filters` that takes effect only when it is applied. */
export function FilterSheet({
  name,
  filters,
  searchText,
  onFiltersChange,
}: FilterSheetProps): ReactNode {
  const city = useCurrentCity();
  const [isOpen, setIsOpen] = useState(true);
  const form: FilterForm = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: createFilterValues(filters, city.currency),
  });
  const applyLabel = useApplyLabel(form, searchText, isOpen);
  const names = name === 'all' ? listFilterNames(filters.kind) : [name];

  function resetFields(): void {
    const blankValues = createFilterValues({}, city.currency);
    const keys = names.flatMap((filterName) => FILTERS[filterName].keys);
    if (name === 'all') keys.push('dealType');
    for (const key of keys) form.setValue(key, blankValues[key]);
    form.clearErrors();
  }

  function applyFilters(newFilters: ListingFilters): void {
    setIsOpen(false);
    onFiltersChange(newFilters);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title={name === 'all' ? 'Filters' : getFilterLabel(name, filters.kind)}
      size={name === 'all' ? 'full' : 'content'}
      footer={
        <>
          <Button variant="secondary" label="Reset" onPress={resetFields} className="min-w-24" />
          <Button label={applyLabel} onPress={form.handleSubmit(applyFilters)} className="flex-1" />
        </>
      }
    >
      <View className="gap-5 px-4 pt-1">
        {name === 'all' && hasDealFilter(filters) ? (
          <ChoiceField
            form={form}
            name="dealType"
            label="Sale or rent"
            options={DEAL_FILTER_OPTIONS}
          />
        ) : null}
        {names.map((filterName) => (
          <FilterFields key={filterName} name={filterName} form={form} />
        ))}
      </View>
    </Sheet>
  );
}
