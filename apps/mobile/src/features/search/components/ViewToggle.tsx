import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/theme';

import { FloatingButton } from './FloatingButton';
import type { ResultsProps } from './resultsProps';

const TARGET_VIEWS = {
  list: { icon: 'list', label: 'List' },
  map: { icon: 'map', label: 'Map' },
} as const;

interface ViewToggleProps extends Pick<ResultsProps, 'onViewChange'> {
  targetView: keyof typeof TARGET_VIEWS;
  /** The height of what covers the bottom edge. The default is the safe-area inset. */
  bottomInset?: number;
  /** A control at the trailing edge. */
  children?: ReactNode;
}

export function ViewToggle({
  targetView,
  bottomInset,
  onViewChange,
  children,
}: ViewToggleProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center"
      style={{ bottom: (bottomInset ?? insets.bottom) + GUTTER }}
    >
      <FloatingButton
        {...TARGET_VIEWS[targetView]}
        variant="inverse"
        onPress={() => onViewChange(targetView)}
      />
      <View className="absolute right-4">{children}</View>
    </View>
  );
}
