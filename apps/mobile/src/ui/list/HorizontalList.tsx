import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { GUTTER, useHasLargeText } from '@/theme';

const ITEM_GAP = 12;
const DEFAULT_WIDTH_FRACTION = 0.72;

interface HorizontalListProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  /** By default, and with large text, 72% of the screen, so that the next card shows. */
  itemWidth?: number;
}

export function HorizontalList<Item extends { id: string | number }>({
  items,
  renderItem,
  itemWidth,
}: HorizontalListProps<Item>): ReactNode {
  const { width: screenWidth } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const defaultWidth = Math.round(screenWidth * DEFAULT_WIDTH_FRACTION);
  const width = itemWidth && !hasLargeText ? itemWidth : defaultWidth;
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => <View style={{ width }}>{renderItem(item)}</View>}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + ITEM_GAP}
      decelerationRate="fast"
      // The vertical padding keeps the cards' shadows from being clipped.
      contentContainerStyle={{
        gap: ITEM_GAP,
        paddingHorizontal: GUTTER,
        paddingTop: 4,
        paddingBottom: 12,
      }}
    />
  );
}
