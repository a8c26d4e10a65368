import type { Coordinates } from '@townlane/contract';
import type { ComponentType } from 'react';

interface MapBounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export interface MapCamera {
  center: Coordinates;
  /** Web Mercator zoom with 512-point tiles. */
  zoom: number;
}

export interface MapRegion extends MapCamera {
  bounds: MapBounds;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** More than 1 draws a cluster with its count. */
  count: number;
  /** The text beside a single marker's star, such as "4.9"; null draws a plain pin. */
  ratingLabel: string | null;
  accessibilityLabel: string;
}

export interface MapViewProps {
  /** The map moves whenever this object changes. */
  camera: MapCamera;
  markers: MapMarker[];
  selectedMarkerId: string | null;
  userPosition: Coordinates | null;
  /** The height of the controls over the map's bottom edge, which the attribution stays above. */
  bottomInset: number;
  onMarkerPress: (marker: MapMarker) => void;
  onMapPress: () => void;
  /** Called after the first layout, and whenever the map comes to rest. */
  onRegionChange: (region: MapRegion, isUserGesture: boolean) => void;
}

export interface StaticMapProps {
  camera: MapCamera;
}

export interface PinMapProps {
  /** The map follows a position that is set from outside. */
  position: Coordinates;
  zoom: number;
  /** Called when the user drops the pin or taps the map. */
  onPositionChange: (position: Coordinates) => void;
}

/** Each component fills its parent. */
export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  /** Not interactive, and draws no pin. */
  StaticMap: ComponentType<StaticMapProps>;
  PinMap: ComponentType<PinMapProps>;
}
