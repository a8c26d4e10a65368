import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomPadding } from '../layout/useBottomPadding';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen's scrolling column of cards, inside the page gutter. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
    >
      <View className="gap-4 px-4 pt-2" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
