import type { BusinessSort } from '@townlane/contract';

import type { MapRegion } from '@/device';
import { formatDecimal } from '@/lib';
import type { Option } from '@/ui';

export interface BusinessFilters {
  sort: BusinessSort;
  categoryId: number | null;
  isOpenNow: boolean;
  minRating: number | null;
  /** Set by "Search this area". */
  area: MapRegion | null;
}

export interface FilterProps {
  filters: BusinessFilters;
  onFiltersChange: (changes: Partial<BusinessFilters>) => void;
}

export const NO_FILTERS = { categoryId: null, isOpenNow: false, minRating: null, area: null };
export const DEFAULT_FILTERS: BusinessFilters = { sort: 'relevance', ...NO_FILTERS };

/** The sort is not counted, because it hides no result. */
export function countActiveFilters({
  categoryId,
  isOpenNow,
  minRating,
  area,
}: BusinessFilters): number {
  return [categoryId, isOpenNow, minRating, area].filter(Boolean).length;
}

export const SORT_OPTIONS: Option<BusinessSort>[] = [
  { value: 'relevance', label: 'Best match' },
  { value: 'distance', label: 'Nearest' },
  { value: 'rating', label: 'Top rated' },
  { value: 'newest', label: 'Newest' },
];

export function formatMinRating(minRating: number): string {
  return `${formatDecimal(minRating)}+ stars`;
}

export const RATING_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'Any' },
  ...[3.5, 4, 4.5].map((value) => ({ value, label: formatMinRating(value) })),
];
