import { Camera, MapView } from '@rnmapbox/maps';
import {
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera } from '@/device';

import { convertToPosition } from './positions';
import { useMapStyleUrl } from './useMapStyleUrl';

const CAMERA_ANIMATION_MS = 400;
const ATTRIBUTION_MARGIN = 8;
const LOGO_WIDTH = 88;

interface BaseMapProps extends Pick<
  ComponentProps<typeof MapView>,
  'onPress' | 'onCameraChanged' | 'onMapIdle'
> {
  /** The map moves whenever this object changes. */
  camera: MapCamera;
  bottomInset?: number;
  children: ReactNode;
}

function createCameraStop({ center, zoom }: MapCamera): {
  centerCoordinate: number[];
  zoomLevel: number;
} {
  return { centerCoordinate: convertToPosition(center), zoomLevel: zoom };
}

/** A flat, north-up map in the app's theme, with the logo and attribution that Mapbox requires. */
export function BaseMap({
  camera,
  bottomInset = 0,
  children,
  ...listeners
}: BaseMapProps): ReactNode {
  const styleUrl = useMapStyleUrl();
  const animationDuration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [initialCamera] = useState(camera);
  const bottom = bottomInset + ATTRIBUTION_MARGIN;

  const appliedCameraRef = useRef(camera);
  useEffect(() => {
    if (camera === appliedCameraRef.current) return;
    appliedCameraRef.current = camera;
    cameraRef.current?.setCamera({
      ...createCameraStop(camera),
      animationMode: 'easeTo',
      animationDuration,
    });
  }, [camera, animationDuration]);

  return (
    <MapView
      {...listeners}
      style={StyleSheet.absoluteFill}
      styleURL={styleUrl}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: ATTRIBUTION_MARGIN }}
      attributionPosition={{ bottom, left: ATTRIBUTION_MARGIN + LOGO_WIDTH }}
      // An Android SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      // Otherwise an enclosing scroll view takes vertical drags on Android.
      requestDisallowInterceptTouchEvent
    >
      <Camera ref={cameraRef} defaultSettings={createCameraStop(initialCamera)} />
      {children}
    </MapView>
  );
}
