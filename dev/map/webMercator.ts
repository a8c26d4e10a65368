import type { Coordinates } from '@townlane/contract';

export interface Point {
  x: number;
  y: number;
}

const TILE_SIZE = 512;

/** The width of the world in pixels. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** The result's `x` and `y` run from 0 to 1 across the world. */
export function projectPoint({ lat, lng }: Coordinates): Point {
  return {
    x: (lng + 180) / 360,
    y: (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2,
  };
}

/** Inverts `projectPoint`. */
export function unprojectPoint(x: number, y: number): Coordinates {
  return { lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI, lng: x * 360 - 180 };
}
