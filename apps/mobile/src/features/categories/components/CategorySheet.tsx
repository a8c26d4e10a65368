import type { Category } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  EmptyState,
  getIllustrationName,
  Illustration,
  QueryBoundary,
  Row,
  RowsSkeleton,
  SearchSheet,
  Text,
  type SheetProps,
} from '@/ui';

import { groupCategories } from '../groupCategories';
import { useCategories } from '../hooks';

interface CategoryChoiceProps {
  value: number | null;
  /** A filter also offers each parent, and "All categories" as null. */
  isFilter?: boolean;
  onChange: (categoryId: number | null) => void;
}

interface CategoryOptionsProps extends CategoryChoiceProps {
  categories: Category[];
  searchText: string;
}

function CategoryOptions({
  categories,
  searchText,
  value,
  isFilter,
  onChange,
}: CategoryOptionsProps): ReactNode {
  const groups = groupCategories(categories, searchText);
  if (groups.length === 0) {
    return (
      <EmptyState
        illustration="magnifier"
        title="No category by that name"
        message="Try a broader word, like “repair” or “food”."
      />
    );
  }

  function renderOption(id: number | null, label: string, icon: string): ReactNode {
    const illustration = <Illustration name={getIllustrationName(icon)} size={30} />;
    return (
      <Row
        key={id}
        label={label}
        leading={illustration}
        isSelected={id === value}
        onPress={() => onChange(id)}
      />
    );
  }

  return (
    <>
      {isFilter && !searchText ? renderOption(null, 'All categories', 'sparkles') : null}
      {groups.map(({ parent, leaves }) => (
        <View key={parent.id}>
          <Text
            role="heading"
            variant="detail"
            weight="semibold"
            color="secondary"
            className="px-4 pb-1 pt-4"
          >
            {parent.name}
          </Text>
          {isFilter ? renderOption(parent.id, `Everything in ${parent.name}`, parent.icon) : null}
          {leaves.map((leaf) => renderOption(leaf.id, leaf.name, leaf.icon))}
        </View>
      ))}
    </>
  );
}

export function CategorySheet({
  isOpen,
  onClose,
  ...choiceProps
}: CategoryChoiceProps & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const query = useCategories();

  function selectCategory(categoryId: number | null): void {
    onClose();
    choiceProps.onChange(categoryId);
  }

  return (
    <SearchSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Choose a category"
      placeholder="Search categories"
    >
      {(searchText) => (
        <QueryBoundary query={query} skeleton={<RowsSkeleton imageClassName="size-8 rounded-sm" />}>
          {(categories) => (
            <CategoryOptions
              {...choiceProps}
              categories={categories}
              searchText={searchText}
              onChange={selectCategory}
            />
          )}
        </QueryBoundary>
      )}
    </SearchSheet>
  );
}
