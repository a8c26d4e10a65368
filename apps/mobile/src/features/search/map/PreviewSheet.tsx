import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getMarkerId } from './markers';
import { PreviewCards, type PreviewCardsProps } from './PreviewCards';

// The sheet takes only vertical drags, and leaves horizontal ones to the cards.
const DRAG_THRESHOLDS: [number, number] = [-8, 8];

interface PreviewSheetProps extends PreviewCardsProps {
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

/** Floats over the map, which stays interactive. */
export function PreviewSheet({
  onHeightChange,
  onClose,
  ...cardProps
}: PreviewSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      activeOffsetY={DRAG_THRESHOLDS}
      failOffsetX={DRAG_THRESHOLDS}
      backgroundComponent={null}
      handleComponent={null}
      onClose={onClose}
    >
      <BottomSheetView>
        <View
          testID="map-preview"
          style={{ paddingBottom: insets.bottom }}
          onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        >
          <PreviewCards key={getMarkerId(cardProps.cluster)} {...cardProps} />
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}
