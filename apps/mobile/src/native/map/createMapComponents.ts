import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import type { MapComponents } from '@/device';

import { MapboxMapView } from './MapboxMapView';
import { MapboxPinMap } from './MapboxPinMap';
import { MapboxStaticMap } from './MapboxStaticMap';

export function createMapComponents(accessToken: string | undefined): MapComponents | null {
  if (!accessToken) return null;
  // On Android setTelemetryEnabled creates a MapView, which crashes until the token is set.
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return { MapView: MapboxMapView, StaticMap: MapboxStaticMap, PinMap: MapboxPinMap };
}
