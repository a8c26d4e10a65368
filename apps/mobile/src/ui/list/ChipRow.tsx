import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** One scrolling line of quick filters. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row items-center gap-2 px-4 py-1">{children}</View>
      </ScrollView>
    </View>
  );
}
