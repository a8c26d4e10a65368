import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PinMapProps } from '@/device';

import { Button } from '../primitives/Button';
import { MapPlaceholder } from './MapPlaceholder';
import { useMaps } from './useMaps';
import { usePositionRequest } from './useDevicePosition';

/** A map with a draggable pin. "Use my location" also works where the map cannot show. */
export function PinPicker(props: PinMapProps): ReactNode {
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
      <Button
        variant="tinted"
        size="small"
        icon="navigate"
        label="Use my location"
        isLoading={isLocating}
        onPress={() => requestPosition(props.onPositionChange)}
        className="self-start"
      />
    </View>
  );
}
