import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@/theme';

import { usePositionRequest } from '../map/useDevicePosition';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

/** Says what a list's distances are measured from, and offers the device's position instead. */
export function CityCenterNote({ className }: { className: string }): ReactNode {
  const { isLocating, requestPosition } = usePositionRequest();
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      <Text
        variant="meta"
        color="subtle"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="flex-1"
      >
        Distances from the city centre
      </Text>
      <Touchable
        disabled={isLocating}
        onPress={() => requestPosition()}
        className="min-h-11 justify-center"
      >
        <Text
          variant="meta"
          weight="semibold"
          color="primary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {isLocating ? 'Locating…' : 'Use my location'}
        </Text>
      </Touchable>
    </View>
  );
}
