import { PointAnnotation } from '@rnmapbox/maps';
import type { ReactNode } from 'react';

import type { PinMapProps } from '@/device';
import { useTheme } from '@/theme';
import { Icon, usePinCamera } from '@/ui';

import { BaseMap } from './BaseMap';
import { convertToCoordinates, convertToPosition } from './positions';

const PIN_TIP_ANCHOR = { x: 0.5, y: 1 };

export function MapboxPinMap(props: PinMapProps): ReactNode {
  const { camera, movePin } = usePinCamera(props);
  const { colors } = useTheme();

  function movePinToFeature({ geometry }: { geometry: GeoJSON.Point }): void {
    movePin(convertToCoordinates(geometry.coordinates));
  }

  return (
    <BaseMap camera={camera} onPress={movePinToFeature}>
      <PointAnnotation
        // Mapbox draws the child to a bitmap once, so a new colour needs a new annotation.
        key={colors.primary}
        id="pin"
        coordinate={convertToPosition(props.position)}
        anchor={PIN_TIP_ANCHOR}
        draggable
        onDragEnd={movePinToFeature}
      >
        <Icon name="location" size={44} color="primary" />
      </PointAnnotation>
    </BaseMap>
  );
}
