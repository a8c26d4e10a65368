import type { Coordinates } from '@townlane/contract';
import type { MouseEvent, PointerEvent, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { MapCamera } from '@/device';

import { getPositionAtOffset } from '../../../device/mapViewport';
import type { Point } from '../../../map/webMercator';
import { MapAttribution } from './MapAttribution';
import { MapImage } from './MapImage';
import { trackDrag } from './trackDrag';

const MIN_ZOOM = 8;
const MAX_ZOOM = 18;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

interface InteractiveMapProps extends Pick<ViewProps, 'testID' | 'onLayout' | 'children'> {
  camera: MapCamera;
  bottomInset?: number;
  onCameraChange: (camera: MapCamera, isDragging: boolean) => void;
  onPress: (position: Coordinates) => void;
}

function getPointerOffset(event: MouseEvent): Point {
  const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
}

/** The camera after the map's content has moved by `translation`. */
function panCamera(camera: MapCamera, translation: Point): MapCamera {
  const center = getPositionAtOffset(camera, { x: -translation.x, y: -translation.y });
  return { center, zoom: camera.zoom };
}

/** Pans on a drag, and zooms around the pointer on the wheel or a double click. */
export function InteractiveMap({
  camera,
  bottomInset,
  onCameraChange,
  onPress,
  children,
  ...viewProps
}: InteractiveMapProps): ReactNode {
  function startPan(event: PointerEvent): void {
    const pressedPosition = getPositionAtOffset(camera, getPointerOffset(event));
    trackDrag(event, {
      onMove: (translation) => onCameraChange(panCamera(camera, translation), true),
      onEnd: (translation) => onCameraChange(panCamera(camera, translation), false),
      onTap: () => onPress(pressedPosition),
    });
  }

  function changeZoom(event: MouseEvent, levelCount: number): void {
    const offset = getPointerOffset(event);
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + levelCount));
    onCameraChange(panCamera({ center: getPositionAtOffset(camera, offset), zoom }, offset), false);
  }

  return (
    <View {...viewProps} className="absolute inset-0 select-none overflow-hidden">
      <MapImage camera={camera} />
      <div
        style={{ position: 'absolute', inset: 0, cursor: 'grab', touchAction: 'none' }}
        onPointerDown={startPan}
        onDoubleClick={(event) => changeZoom(event, 1)}
        onWheel={(event) => changeZoom(event, -event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)}
      />
      {children}
      <MapAttribution bottomInset={bottomInset} />
    </View>
  );
}
