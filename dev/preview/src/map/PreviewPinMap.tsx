import type { Coordinates } from '@townlane/contract';
import { useState, type PointerEvent, type ReactNode } from 'react';

import type { MapCamera, PinMapProps } from '@/device';
import { Icon, usePinCamera } from '@/ui';

import { getPositionAtOffset } from '../../../device/mapViewport';
import { InteractiveMap } from './InteractiveMap';
import { MapAnchor } from './MapAnchor';
import { trackDrag } from './trackDrag';

const PIN_SIZE = 44;

export function PreviewPinMap(props: PinMapProps): ReactNode {
  const { camera: requestedCamera, movePin } = usePinCamera(props);
  const [gesture, setGesture] = useState<{ requestedCamera: MapCamera; camera: MapCamera }>();
  const [draggedPosition, setDraggedPosition] = useState<Coordinates | null>(null);
  const camera = gesture?.requestedCamera === requestedCamera ? gesture.camera : requestedCamera;

  function startPinDrag(event: PointerEvent): void {
    const origin = { center: props.position, zoom: camera.zoom };
    trackDrag(event, {
      onMove: (translation) => setDraggedPosition(getPositionAtOffset(origin, translation)),
      onEnd(translation) {
        setDraggedPosition(null);
        movePin(getPositionAtOffset(origin, translation));
      },
    });
  }

  return (
    <InteractiveMap
      testID="pin-map"
      camera={camera}
      onCameraChange={(nextCamera) => setGesture({ requestedCamera, camera: nextCamera })}
      onPress={movePin}
    >
      <MapAnchor camera={camera} position={draggedPosition ?? props.position}>
        <div
          role="img"
          aria-label="Map pin"
          style={{ display: 'flex', translate: '0 -50%', cursor: 'move', touchAction: 'none' }}
          onPointerDown={startPinDrag}
        >
          <Icon name="location" size={PIN_SIZE} color="primary" />
        </div>
      </MapAnchor>
    </InteractiveMap>
  );
}
