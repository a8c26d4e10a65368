import { listingFiltersSchema, type ListingFilters } from '@townlane/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** A form field is null where the filters omit it. */
type FilterValues = {
  [Key in keyof ListingFilters]-?: NonNullable<ListingFilters[Key]> | null;
};
export type FilterForm = UseFormReturn<FilterValues, unknown, ListingFilters>;

export function createFilterValues(filters: ListingFilters, cityCurrency: string): FilterValues {
  return {
    kind: filters.kind ?? null,
    dealType: filters.dealType ?? null,
    minPrice: filters.minPrice ?? null,
    maxPrice: filters.maxPrice ?? null,
    currency: filters.currency ?? cityCurrency,
    minRooms: filters.minRooms ?? null,
    minYear: filters.minYear ?? null,
    maxYear: filters.maxYear ?? null,
    maxMileageKm: filters.maxMileageKm ?? null,
    jobType: filters.jobType ?? null,
    sort: filters.sort ?? null,
  };
}

function omitUnusedValues(values: FilterValues): unknown {
  const hasPriceRange = values.minPrice !== null || values.maxPrice !== null;
  const entries = Object.entries({ ...values, currency: hasPriceRange ? values.currency : null });
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

export const filterFormSchema = z.preprocess(omitUnusedValues, listingFiltersSchema);
