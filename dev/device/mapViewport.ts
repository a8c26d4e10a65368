import type { Coordinates } from '@townlane/contract';

import type { MapCamera, MapRegion } from '@/device';

import { getWorldSize, projectPoint, unprojectPoint, type Point } from '../map/webMercator';

/** The distance in pixels from the center of the view to `position`. */
export function getPixelOffset(camera: MapCamera, position: Coordinates): Point {
  const center = projectPoint(camera.center);
  const point = projectPoint(position);
  const worldSize = getWorldSize(camera.zoom);
  return { x: (point.x - center.x) * worldSize, y: (point.y - center.y) * worldSize };
}

/** Inverts `getPixelOffset`. */
export function getPositionAtOffset(camera: MapCamera, offset: Point): Coordinates {
  const center = projectPoint(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  const x = Math.min(1, Math.max(0, center.x + offset.x / worldSize));
  return unprojectPoint(x, center.y + offset.y / worldSize);
}

export function getRegion(camera: MapCamera, size: { width: number; height: number }): MapRegion {
  const northWest = getPositionAtOffset(camera, { x: -size.width / 2, y: -size.height / 2 });
  const southEast = getPositionAtOffset(camera, { x: size.width / 2, y: size.height / 2 });
  return {
    ...camera,
    bounds: {
      north: northWest.lat,
      west: northWest.lng,
      south: southEast.lat,
      east: southEast.lng,
    },
  };
}
