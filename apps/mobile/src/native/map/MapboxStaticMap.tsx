import { snapshotManager } from '@rnmapbox/maps';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';

import type { StaticMapProps } from '@/device';

import { convertToPosition } from './positions';
import { useMapStyleUrl } from './useMapStyleUrl';

// Android takes the size in physical pixels. iOS renders one pixel per point, so it draws the
// same area at twice the size, which is one zoom level closer.
const { sizeFactor, zoomOffset } =
  Platform.OS === 'ios'
    ? { sizeFactor: 2, zoomOffset: 1 }
    : { sizeFactor: PixelRatio.get(), zoomOffset: 0 };

/** A snapshot costs far less than a live map in a scrolling screen. */
export function MapboxStaticMap({ camera }: StaticMapProps): ReactNode {
  const styleUrl = useMapStyleUrl();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [snapshotUri, setSnapshotUri] = useState<string | null>(null);
  const { lat, lng } = camera.center;

  useEffect(() => {
    if (width === 0 || height === 0) return;
    let isCurrent = true;
    void snapshotManager
      .takeSnap({
        centerCoordinate: convertToPosition({ lat, lng }),
        zoomLevel: camera.zoom + zoomOffset,
        width: width * sizeFactor,
        height: height * sizeFactor,
        styleURL: styleUrl,
      })
      // Without a snapshot the parent's background and pin remain.
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) setSnapshotUri(uri);
      });
    return () => {
      isCurrent = false;
    };
  }, [lat, lng, camera.zoom, width, height, styleUrl]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Image source={snapshotUri} cachePolicy="none" style={StyleSheet.absoluteFill} />
    </View>
  );
}
