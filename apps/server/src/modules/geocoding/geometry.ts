import { getDistanceMeters, type Coordinates } from '@townlane/contract';

/** Returns the first item with the lowest score, or undefined when there are no items. */
export function findMinimum<Item>(
  items: Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  let minimum: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = getScore(item);
    if (!minimum || score < minimum.score) minimum = { item, score };
  }
  return minimum?.item;
}

export function findNearestPoint<Point extends Coordinates>(
  points: Point[],
  target: Coordinates,
): Point | undefined {
  return findMinimum(points, (point) => getDistanceMeters(point, target));
}

export function getCentroid(points: Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lng: points.reduce((sum, point) => sum + point.lng, 0) / points.length,
  };
}

export function interpolatePoint(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}
