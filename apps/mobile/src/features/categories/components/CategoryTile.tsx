import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, useHasLargeText } from '@/theme';
import { Card, getIllustrationName, Illustration, SkeletonBlock, Text, Touchable } from '@/ui';

const TILE_WIDTH_CLASS_NAMES = { 2: 'w-1/2', 3: 'w-1/3', 4: 'w-1/4' };

type ColumnCount = keyof typeof TILE_WIDTH_CLASS_NAMES;

function useTileWidthClassName(columnCount: ColumnCount = 3): string {
  return TILE_WIDTH_CLASS_NAMES[useHasLargeText() ? 2 : columnCount];
}

interface CategoryTileProps {
  name: string;
  icon: string;
  onPress: () => void;
  /** How many tiles share a row. */
  columnCount?: ColumnCount;
}

export function CategoryTile({ name, icon, onPress, columnCount }: CategoryTileProps): ReactNode {
  const widthClassName = useTileWidthClassName(columnCount);
  return (
    <Touchable
      onPress={onPress}
      containerClassName={widthClassName}
      className="items-center gap-1 px-1 py-2"
    >
      <Illustration name={getIllustrationName(icon)} size={40} />
      <Text
        variant="meta"
        weight="medium"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="text-center"
      >
        {name}
      </Text>
    </Touchable>
  );
}

/** A card of `count` blank tiles. Place it in a Skeleton. */
export function SkeletonCategoryGrid({
  count,
  columnCount,
}: {
  count: number;
  columnCount?: ColumnCount;
}): ReactNode {
  const widthClassName = useTileWidthClassName(columnCount);
  return (
    <Card className="flex-row flex-wrap p-2">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className={`items-center gap-2 py-2 ${widthClassName}`}>
          <SkeletonBlock className="size-10 rounded-md" />
          <SkeletonBlock className="mb-0.5 h-3 w-12 rounded-xs" />
        </View>
      ))}
    </Card>
  );
}
