import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, getIllustrationName, Illustration, SkeletonBlock, Text, Touchable } from '@/ui';

interface CategoryTileProps {
  name: string;
  icon: string;
  onPress: () => void;
  /** Sets the tile's share of its row. */
  className: string;
}

export function CategoryTile({ name, icon, onPress, className }: CategoryTileProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      containerClassName={className}
      className="items-center gap-1 px-1 py-2"
    >
      <Illustration name={getIllustrationName(icon)} size={40} />
      <Text variant="meta" weight="medium" maxFontSizeMultiplier={1.3} className="text-center">
        {name}
      </Text>
    </Touchable>
  );
}

/** A card of `count` blank tiles. Place it in a Skeleton. */
export function SkeletonCategoryGrid({
  count,
  tileClassName,
}: {
  count: number;
  tileClassName: string;
}): ReactNode {
  return (
    <Card className="flex-row flex-wrap p-2">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className={`items-center gap-2 py-2 ${tileClassName}`}>
          <SkeletonBlock className="size-10 rounded-md" />
          <SkeletonBlock className="mb-0.5 h-3 w-12 rounded-xs" />
        </View>
      ))}
    </Card>
  );
}
