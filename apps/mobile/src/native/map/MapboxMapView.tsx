import type { MapState } from '@rnmapbox/maps';
import { useRef, type ReactNode } from 'react';

import type { MapRegion, MapViewProps } from '@/device';

import { BaseMap } from './BaseMap';
import { MarkerLayers } from './MarkerLayers';
import { convertToCoordinates } from './positions';
import { UserPositionLayers } from './UserPositionLayers';

function getRegion({ properties }: MapState): MapRegion {
  const northEast = convertToCoordinates(properties.bounds.ne);
  const southWest = convertToCoordinates(properties.bounds.sw);
  return {
    center: convertToCoordinates(properties.center),
    zoom: properties.zoom,
    bounds: {
      north: northEast.lat,
      east: northEast.lng,
      south: southWest.lat,
      west: southWest.lng,
    },
  };
}

export function MapboxMapView({
  camera,
  userPosition,
  bottomInset,
  onMapPress,
  onRegionChange,
  ...markerProps
}: MapViewProps): ReactNode {
  // The map also becomes idle after it redraws its markers, which is no change of region.
  const hasMovedRef = useRef(true);
  // After a fling, the gesture has ended before the map is idle.
  const hadGestureRef = useRef(false);

  function handleCameraChange({ gestures }: MapState): void {
    hasMovedRef.current = true;
    if (gestures.isGestureActive) hadGestureRef.current = true;
  }

  function handleIdle(state: MapState): void {
    if (hasMovedRef.current) onRegionChange(getRegion(state), hadGestureRef.current);
    hasMovedRef.current = false;
    hadGestureRef.current = false;
  }

  return (
    <BaseMap
      camera={camera}
      bottomInset={bottomInset}
      onPress={() => onMapPress()}
      onCameraChanged={handleCameraChange}
      onMapIdle={handleIdle}
    >
      <UserPositionLayers position={userPosition} />
      <MarkerLayers {...markerProps} />
    </BaseMap>
  );
}
