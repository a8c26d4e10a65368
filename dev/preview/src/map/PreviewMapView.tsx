import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';

import type { MapCamera, MapViewProps } from '@/device';

import { getRegion } from '../../../device/mapViewport';
import { InteractiveMap } from './InteractiveMap';
import { MapAnchor } from './MapAnchor';
import { MarkerButton } from './MarkerButton';

interface Gesture {
  /** The `camera` prop at the time of the gesture; a newer one overrides the gesture. */
  requestedCamera: MapCamera;
  camera: MapCamera;
  isDragging: boolean;
}

export function PreviewMapView({
  camera: requestedCamera,
  markers,
  selectedMarkerId,
  userPosition,
  bottomInset,
  onMarkerPress,
  onMapPress,
  onRegionChange,
}: MapViewProps): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [lastGesture, setLastGesture] = useState<Gesture | null>(null);
  const gesture = lastGesture?.requestedCamera === requestedCamera ? lastGesture : null;
  const camera = gesture?.camera ?? requestedCamera;

  const reportRegion = useEffectEvent(onRegionChange);
  useEffect(() => {
    // A screen beneath another one has no width.
    if (layout?.width && !gesture?.isDragging)
      reportRegion(getRegion(camera, layout), gesture !== null);
  }, [camera, gesture, layout]);

  return (
    <InteractiveMap
      testID="map"
      camera={camera}
      bottomInset={bottomInset}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      onCameraChange={(nextCamera, isDragging) =>
        setLastGesture({ requestedCamera, camera: nextCamera, isDragging })
      }
      onPress={() => onMapPress()}
    >
      {userPosition ? (
        <MapAnchor camera={camera} position={userPosition}>
          <View className="p-3">
            <View className="absolute inset-0 rounded-full bg-userPosition opacity-20" />
            <View className="size-[18px] rounded-full border-[3px] border-white bg-userPosition" />
          </View>
        </MapAnchor>
      ) : null}
      {markers.map((marker) => {
        const isSelected = marker.id === selectedMarkerId;
        return (
          <MapAnchor key={marker.id} camera={camera} position={marker} zIndex={isSelected ? 1 : 0}>
            <MarkerButton
              marker={marker}
              isSelected={isSelected}
              onPress={() => onMarkerPress(marker)}
            />
          </MapAnchor>
        );
      })}
    </InteractiveMap>
  );
}
