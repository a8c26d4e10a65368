import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { CategoryTile, SkeletonCategoryGrid, useCategories } from '@/features/categories';
import { useCurrentCity } from '@/features/cities';
import { Card, QueryBoundary, Row, RowGroup, ScrollContent, SectionHeader, Skeleton } from '@/ui';

import type { RecentSearches } from '../useRecentSearches';

const ALL_CATEGORIES = { id: null, name: 'Everything', icon: 'sparkles' };

interface SuggestionsProps {
  recentSearches: RecentSearches;
  onTextSelect: (text: string) => void;
  onCategorySelect: (categoryId: number | null) => void;
}

export function Suggestions({
  recentSearches,
  onTextSelect,
  onCategorySelect,
}: SuggestionsProps): ReactNode {
  const city = useCurrentCity();
  const categoriesQuery = useCategories();

  function selectText(text: string): void {
    Keyboard.dismiss();
    recentSearches.addText(text);
    onTextSelect(text);
  }

  function selectCategory(categoryId: number | null): void {
    Keyboard.dismiss();
    onCategorySelect(categoryId);
  }

  return (
    <ScrollContent>
      {recentSearches.texts.length > 0 ? (
        <View>
          <SectionHeader
            title="Recent searches"
            actionLabel="Clear"
            onAction={recentSearches.clearTexts}
          />
          <RowGroup>
            {recentSearches.texts.map((text) => (
              <Row key={text} icon="time-outline" label={text} onPress={() => selectText(text)} />
            ))}
          </RowGroup>
        </View>
      ) : null}
      <View>
        <SectionHeader title={`Browse ${city.name}`} />
        <QueryBoundary
          query={categoriesQuery}
          skeleton={
            <Skeleton>
              <SkeletonCategoryGrid count={12} />
            </Skeleton>
          }
        >
          {(categories) => (
            <Card className="flex-row flex-wrap p-2">
              {[ALL_CATEGORIES, ...categories.filter(({ parentId }) => parentId === null)].map(
                ({ id, name, icon }) => (
                  <CategoryTile
                    key={name}
                    name={name}
                    icon={icon}
                    onPress={() => selectCategory(id)}
                  />
                ),
              )}
            </Card>
          )}
        </QueryBoundary>
      </View>
    </ScrollContent>
  );
}
