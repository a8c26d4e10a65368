import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PinMapProps } from '@/device';

import { Button } from '../primitives/Button';
import { MapPlaceholder } from './MapPlaceholder';
import { useMaps } from './useMaps';
import { usePositionRequest } from './useDevicePosition';

interface PinPickerProps extends PinMapProps {
  /** More actions under the map. */
  children?: ReactNode;
}

/** A map with a draggable pin. "Use my location" also works where the map cannot show. */
export function PinPicker({ children, ...props }: PinPickerProps): ReactNode {
  const maps = useMaps();
  const { isLocating, requestPosition } = usePositionRequest();
  return (
    <View className="gap-3">
      <View className="h-56 overflow-hidden rounded-lg">
        {maps ? (
          <maps.PinMap {...props} />
        ) : (
          <MapPlaceholder message="You can still set the pin from your location." />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between">
        <Button
          variant="tinted"
          size="small"
          icon="navigate"
          label="Use my location"
          isLoading={isLocating}
          onPress={() => requestPosition(props.onPositionChange)}
        />
        {children}
      </View>
    </View>
  );
}
