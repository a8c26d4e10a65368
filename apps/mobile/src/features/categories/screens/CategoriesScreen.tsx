import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hrefs } from '@/lib';
import {
  Card,
  Header,
  QueryBoundary,
  Screen,
  ScrollContent,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
} from '@/ui';

import { CategoryTile, SkeletonCategoryGrid } from '../components/CategoryTile';
import { groupCategories } from '../groupCategories';
import { useCategories } from '../hooks';

function openCategory(categoryId: number): void {
  router.navigate(hrefs.search({ categoryId }));
}

function CategoriesSkeleton(): ReactNode {
  return (
    <Skeleton count={2} className="gap-4">
      <SkeletonBlock className="my-3 h-5 w-24 rounded-xs" />
      <SkeletonCategoryGrid count={12} />
    </Skeleton>
  );
}

export function CategoriesScreen(): ReactNode {
  const query = useCategories();
  return (
    <Screen header={<Header title="All categories" />}>
      <ScrollContent>
        <QueryBoundary query={query} skeleton={<CategoriesSkeleton />}>
          {(categories) =>
            groupCategories(categories).map(({ parent, leaves }) => (
              <View key={parent.id}>
                <SectionHeader title={parent.name} onAction={() => openCategory(parent.id)} />
                <Card className="flex-row flex-wrap p-2">
                  {leaves.map((leaf) => (
                    <CategoryTile
                      key={leaf.id}
                      name={leaf.name}
                      icon={leaf.icon}
                      onPress={() => openCategory(leaf.id)}
                    />
                  ))}
                </Card>
              </View>
            ))
          }
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
