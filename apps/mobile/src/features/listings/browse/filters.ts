import {
  hasDealType,
  type ListingFilters,
  type ListingKind,
  type ListingSort,
} from '@townlane/contract';

import { formatPrice } from '@/lib';
import type { Option } from '@/ui';

import { ATTRIBUTES } from '../attributes';

export type FilterName = 'price' | 'rooms' | 'year' | 'mileageKm' | 'jobType';

export interface FilterProps {
  filters: ListingFilters;
  /** Narrows the result count that a filter sheet shows. */
  searchText?: string;
  onFiltersChange: (filters: ListingFilters) => void;
}

interface FilterDefinition {
  keys: (keyof ListingFilters)[];
  /** Null while the filter is not in use. */
  formatValue: (filters: ListingFilters, cityCurrency: string) => string | null;
}

function formatRange(
  min: number | undefined,
  max: number | undefined,
  formatBound: (bound: number) => string,
): string | null {
  if (min === undefined) return max === undefined ? null : `Up to ${formatBound(max)}`;
  return max === undefined ? `From ${formatBound(min)}` : `${formatBound(min)}–${formatBound(max)}`;
}

export const FILTERS: Record<FilterName, FilterDefinition> = {
  price: {
    keys: ['minPrice', 'maxPrice', 'currency'],
    formatValue: ({ minPrice, maxPrice, currency }, cityCurrency) =>
      formatRange(minPrice, maxPrice, (price) => formatPrice(price, currency ?? cityCurrency)),
  },
  rooms: {
    keys: ['minRooms'],
    formatValue: ({ minRooms }) => (minRooms === undefined ? null : `${minRooms}+ rooms`),
  },
  year: {
    keys: ['minYear', 'maxYear'],
    formatValue: ({ minYear, maxYear }) => formatRange(minYear, maxYear, String),
  },
  mileageKm: {
    keys: ['maxMileageKm'],
    formatValue: ({ maxMileageKm }) =>
      formatRange(undefined, maxMileageKm, ATTRIBUTES.mileageKm.formatValue),
  },
  jobType: {
    keys: ['jobType'],
    formatValue: ({ jobType }) => (jobType ? ATTRIBUTES.jobType.formatValue(jobType) : null),
  },
};

const FILTER_NAMES_BY_KIND: Record<ListingKind, FilterName[]> = {
  realestate: ['price', 'rooms'],
  car: ['price', 'year', 'mileageKm'],
  product: ['price'],
  service: ['price'],
  job: ['price', 'jobType'],
};

export function listFilterNames(kind: ListingKind | undefined): FilterName[] {
  return kind ? FILTER_NAMES_BY_KIND[kind] : ['price'];
}

export function getFilterLabel(name: FilterName, kind: ListingKind | undefined): string {
  if (name !== 'price') return ATTRIBUTES[name].label;
  return kind === 'job' ? 'Pay' : 'Price';
}

export function hasDealFilter({ kind }: ListingFilters): boolean {
  return kind === undefined || hasDealType(kind);
}

export function countActiveFilters(filters: ListingFilters, cityCurrency: string): number {
  const values = Object.values(FILTERS).map((filter) => filter.formatValue(filters, cityCurrency));
  return [...values, filters.dealType].filter(Boolean).length;
}

/** Keeps the sort and the deal type. Prices and attributes do not carry over between kinds. */
export function changeKind(
  { sort, dealType }: ListingFilters,
  kind: ListingKind | undefined,
): ListingFilters {
  return { kind, sort, dealType: hasDealFilter({ kind }) ? dealType : undefined };
}

export function getSortLabels(kind: ListingKind | undefined): Record<ListingSort, string> {
  const noun = getFilterLabel('price', kind).toLowerCase();
  return {
    newest: 'Newest',
    price_asc: `Lowest ${noun}`,
    price_desc: `Highest ${noun}`,
    distance: 'Nearest',
  };
}

export const DEAL_FILTER_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'sale', label: 'Sale' },
  { value: 'rent', label: 'Rent' },
] as const satisfies Option<unknown>[];
