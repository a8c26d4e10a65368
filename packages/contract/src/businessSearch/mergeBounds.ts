import type { Bounds } from './schemas';

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    north: Math.max(first.north, second.north),
    south: Math.min(first.south, second.south),
    east: Math.max(first.east, second.east),
    west: Math.min(first.west, second.west),
  };
}
