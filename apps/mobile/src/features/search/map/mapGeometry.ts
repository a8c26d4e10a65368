import { mergeBounds, type Bounds, type Coordinates } from '@townlane/contract';

import type { MapCamera } from '@/device';

const TILE_SIZE = 512;
// Room for the search bar above, the preview card below, and half a marker at each side.
const FIT_PADDING = { horizontal: 48, vertical: 180 };
const MIN_FIT_SIZE = 120;

interface MapSize {
  width: number;
  height: number;
}

export function extendBounds(bounds: Bounds, { lat, lng }: Coordinates): Bounds {
  return mergeBounds(bounds, { north: lat, south: lat, east: lng, west: lng });
}

/** The smallest bounds that contain `bounds` and whose midpoint is `center`. */
export function centerBounds(bounds: Bounds, center: Coordinates): Bounds {
  const latRadius = Math.max(bounds.north - center.lat, center.lat - bounds.south);
  const lngRadius = Math.max(bounds.east - center.lng, center.lng - bounds.west);
  return {
    north: center.lat + latRadius,
    south: center.lat - latRadius,
    east: center.lng + lngRadius,
    west: center.lng - lngRadius,
  };
}

export function fitCamera(bounds: Bounds, size: MapSize, maxZoom: number): MapCamera {
  const { north, south, east, west } = bounds;
  const center = { lat: (north + south) / 2, lng: (east + west) / 2 };
  const width = Math.max(size.width - 2 * FIT_PADDING.horizontal, MIN_FIT_SIZE);
  const height = Math.max(size.height - 2 * FIT_PADDING.vertical, MIN_FIT_SIZE);
  const mercatorScale = 1 / Math.cos((center.lat * Math.PI) / 180);
  const degreesPerPoint = Math.max(
    (east - west) / width,
    ((north - south) * mercatorScale) / height,
  );
  return { center, zoom: Math.min(Math.log2(360 / TILE_SIZE / degreesPerPoint), maxZoom) };
}

function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

/** A map repeats the world sideways, and so reports longitudes beyond the API's ±180. */
export function normalizeBounds(bounds: Bounds): Bounds {
  if (bounds.east - bounds.west >= 360) return { ...bounds, east: 180, west: -180 };
  return { ...bounds, east: wrapLongitude(bounds.east), west: wrapLongitude(bounds.west) };
}
