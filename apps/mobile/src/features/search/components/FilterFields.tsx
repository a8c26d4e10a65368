import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCategories, useCategory } from '@/features/categories';
import { ChoiceChips, Row, Switch, type Option } from '@/ui';

import { RATING_OPTIONS, SORT_OPTIONS, type FilterProps } from '../filters';

/** The parents, and then the children of the chosen one. */
function CategoryChoices({ filters, onFiltersChange }: FilterProps): ReactNode {
  const categories = useCategories().data ?? [];
  const category = useCategory(filters.categoryId);
  const parent = useCategory(category?.parentId ?? category?.id);

  function listOptions(parentId: number | null): Option<number | null>[] {
    const children = categories.filter((child) => child.parentId === parentId);
    return [
      { value: parentId, label: 'All' },
      ...children.map(({ id, name }) => ({ value: id, label: name })),
    ];
  }

  const selectCategory = (categoryId: number | null): void => onFiltersChange({ categoryId });
  return (
    <>
      <ChoiceChips
        label="Category"
        options={listOptions(null)}
        value={parent?.id ?? null}
        onChange={selectCategory}
      />
      {parent ? (
        <ChoiceChips
          label={`In ${parent.name}`}
          options={listOptions(parent.id)}
          value={filters.categoryId}
          onChange={selectCategory}
        />
      ) : null}
    </>
  );
}

export function FilterFields({ filters, onFiltersChange }: FilterProps): ReactNode {
  return (
    <>
      <Row
        icon="time-outline"
        label="Open now"
        description="Hide businesses that are closed"
        trailing={
          <Switch
            label="Open now"
            value={filters.isOpenNow}
            onChange={(isOpenNow) => onFiltersChange({ isOpenNow })}
          />
        }
      />
      <View className="gap-4 px-4 pt-3">
        <ChoiceChips
          label="Sort by"
          options={SORT_OPTIONS}
          value={filters.sort}
          onChange={(sort) => onFiltersChange({ sort })}
        />
        <ChoiceChips
          label="Rating"
          options={RATING_OPTIONS}
          value={filters.minRating}
          onChange={(minRating) => onFiltersChange({ minRating })}
        />
        <CategoryChoices filters={filters} onFiltersChange={onFiltersChange} />
      </View>
    </>
  );
}
