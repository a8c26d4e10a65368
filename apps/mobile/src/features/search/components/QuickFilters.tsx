import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CategorySheet, useCategory } from '@/features/categories';
import { useCurrentCity } from '@/features/cities';
import { hrefs, useDisclosure } from '@/lib';
import { Chip, ChipRow, OptionSheet } from '@/ui';

import { formatMinRating, RATING_OPTIONS, SORT_OPTIONS, type FilterProps } from '../filters';

export function QuickFilters({ filters, onFiltersChange }: FilterProps): ReactNode {
  const city = useCurrentCity();
  const sortSheet = useDisclosure();
  const categorySheet = useDisclosure();
  const ratingSheet = useDisclosure();
  const category = useCategory(filters.categoryId);
  const sortOption = SORT_OPTIONS.find((option) => option.value === filters.sort);

  function openCityPicker(): void {
    // A map area would exclude every business of another city.
    onFiltersChange({ area: null });
    router.navigate(hrefs.cityPicker);
  }

  return (
    <>
      <ChipRow>
        {filters.area ? (
          <Chip
            role="checkbox"
            icon="close"
            label="Map area"
            isSelected
            onPress={() => onFiltersChange({ area: null })}
          />
        ) : null}
        <Chip label={sortOption?.label ?? 'Sort'} onPress={sortSheet.onOpen} />
        <Chip
          label={category?.name ?? 'Category'}
          isSelected={filters.categoryId !== null}
          onPress={categorySheet.onOpen}
        />
        <Chip
          role="checkbox"
          label="Open now"
          isSelected={filters.isOpenNow}
          onPress={() => onFiltersChange({ isOpenNow: !filters.isOpenNow })}
        />
        <Chip
          label={filters.minRating ? formatMinRating(filters.minRating) : 'Rating'}
          isSelected={filters.minRating !== null}
          onPress={ratingSheet.onOpen}
        />
        <Chip label={city.name} onPress={openCityPicker} />
      </ChipRow>
      <OptionSheet
        {...sortSheet}
        title="Sort by"
        options={SORT_OPTIONS}
        value={filters.sort}
        onChange={(sort) => onFiltersChange({ sort })}
      />
      <CategorySheet
        {...categorySheet}
        isFilter
        value={filters.categoryId}
        onChange={(categoryId) => onFiltersChange({ categoryId })}
      />
      <OptionSheet
        {...ratingSheet}
        title="Rating"
        options={RATING_OPTIONS}
        value={filters.minRating}
        onChange={(minRating) => onFiltersChange({ minRating })}
      />
    </>
  );
}
