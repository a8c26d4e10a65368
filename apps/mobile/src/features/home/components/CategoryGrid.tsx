import type { Category } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CategoryTile } from '@/features/categories';
import { hrefs } from '@/lib';
import { Card } from '@/ui';

const SHOWN_CATEGORY_COUNT = 7;

export function CategoryGrid({
  categories,
}: {
  categories: Pick<Category, 'id' | 'name' | 'icon'>[];
}): ReactNode {
  return (
    <Card className="mx-4 flex-row flex-wrap p-2">
      {categories.slice(0, SHOWN_CATEGORY_COUNT).map(({ id, name, icon }) => (
        <CategoryTile
          key={id}
          name={name}
          icon={icon}
          onPress={() => router.navigate(hrefs.search({ categoryId: id }))}
          columnCount={4}
        />
      ))}
      <CategoryTile
        name="More"
        icon="sparkles"
        onPress={() => router.navigate(hrefs.categories)}
        columnCount={4}
      />
    </Card>
  );
}
