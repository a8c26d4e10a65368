import type { Coordinates } from '@townlane/contract';
import type { ReactNode } from 'react';

import type { MapCamera } from '@/device';

import { getPixelOffset } from '../../../device/mapViewport';

interface MapAnchorProps {
  camera: MapCamera;
  position: Coordinates;
  zIndex?: number;
  children: ReactNode;
}

/** Centers its children on `position`. */
export function MapAnchor({ camera, position, zIndex, children }: MapAnchorProps): ReactNode {
  const { x, y } = getPixelOffset(camera, position);
  return (
    <div
      style={{
        position: 'absolute',
        left: `calc(50% + ${Math.round(x)}px)`,
        top: `calc(50% + ${Math.round(y)}px)`,
        width: 'max-content',
        translate: '-50% -50%',
        zIndex,
      }}
    >
      {children}
    </div>
  );
}
