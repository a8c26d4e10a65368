import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getPagedItems, type PagedQuery } from '@/api';
import { GUTTER, useHasLargeText, useTheme } from '@/theme';

import { useBottomPadding } from '../layout/useBottomPadding';
import { Button } from '../primitives/Button';
import { getDisplayData, QueryFallback } from '../state/QueryBoundary';
import { useRefetchOnFocus } from '../state/useRefetchOnFocus';
import { useRefreshControl } from './useRefreshControl';

// FlashList ignores `gap`, so each cell is padded by half of it.
const CELL_PADDING = 6;

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  skeleton: ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  /** Large text always has one column. */
  columnCount?: number;
  /** Room for a control that floats over the end of the list. */
  extraBottomPadding?: number;
  /** The list scrolls to its start when this changes, as for a new search. */
  scrollResetKey?: string;
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactNode {
  const { colors } = useTheme();
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label="Loading more" color={colors.primary} className="py-4" />;
  if (!query.isFetchNextPageError) return null;
  return <Button variant="text" label="Couldn’t load more. Retry" onPress={query.fetchNextPage} />;
}

/** A virtualized list with its loading, empty, error and offline states, refresh and paging. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  skeleton,
  emptyState,
  header,
  columnCount = 1,
  extraBottomPadding = 0,
  scrollResetKey,
}: PagedListProps<Item>): ReactNode {
  const data = getDisplayData(query);
  const items = useMemo(() => getPagedItems(data), [data]);
  const paddingBottom = useBottomPadding() + extraBottomPadding;
  const hasLargeText = useHasLargeText();
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlashListRef<Item>>(null);
  useRefetchOnFocus(query);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={hasLargeText ? 1 : columnCount}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => (
        <View style={{ flexGrow: 1, padding: CELL_PADDING }}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={header ? <View style={{ padding: CELL_PADDING }}>{header}</View> : null}
      ListEmptyComponent={
        <View style={{ padding: CELL_PADDING }}>
          {data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={{ paddingHorizontal: GUTTER - CELL_PADDING, paddingBottom }}
      // By default FlashList keeps its position, which would hide a new first item.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onViewableItemsChanged={({ viewableItems: [firstItem] }) => {
        if (typeof firstItem?.index === 'number') query.reportVisibleItem(firstItem.index);
      }}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
    />
  );
}
