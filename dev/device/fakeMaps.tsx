import type { Coordinates } from '@townlane/contract';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { MapCamera, MapComponents, MapViewProps, PinMapProps } from '@/device';

import { getRegion } from './mapViewport';

const VIEWPORT_SIZE = { width: 390, height: 844 };

interface GestureTargetProps {
  testID: string;
  onPress?: () => void;
  onPan?: (camera: MapCamera) => void;
  onDragPin?: (position: Coordinates) => void;
  children: ReactNode;
}

/** Testing Library's `fireEvent(view, 'pan', camera)` calls the handlers of this component. */
function GestureTarget({ testID, children }: GestureTargetProps): ReactNode {
  return <View testID={testID}>{children}</View>;
}

function FakeMapView({
  camera,
  markers,
  selectedMarkerId,
  onMarkerPress,
  onMapPress,
  onRegionChange,
}: MapViewProps): ReactNode {
  const reportRegion = useEffectEvent(onRegionChange);
  useEffect(() => {
    reportRegion(getRegion(camera, VIEWPORT_SIZE), false);
  }, [camera]);

  return (
    <GestureTarget
      testID="map"
      onPress={onMapPress}
      onPan={(nextCamera) => onRegionChange(getRegion(nextCamera, VIEWPORT_SIZE), true)}
    >
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          aria-selected={marker.id === selectedMarkerId}
          onPress={() => onMarkerPress(marker)}
        />
      ))}
    </GestureTarget>
  );
}

function FakeStaticMap(): ReactNode {
  return <View testID="static-map" />;
}

function FakePinMap({ position, onPositionChange }: PinMapProps): ReactNode {
  return (
    <GestureTarget testID="pin-map" onDragPin={onPositionChange}>
      <View aria-label="Map pin" aria-valuetext={`${position.lat}, ${position.lng}`} />
    </GestureTarget>
  );
}

export const fakeMaps: MapComponents = {
  MapView: FakeMapView,
  StaticMap: FakeStaticMap,
  PinMap: FakePinMap,
};
