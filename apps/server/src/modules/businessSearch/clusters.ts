import { mergeBounds, type Bounds, type BusinessCluster } from '@townlane/contract';

// On a phone in portrait, a cell of this grid is about as large as a marker.
const COLUMN_COUNT = 7;
const ROW_COUNT = 16;
// About a metre. It keeps the cells of a viewport without extent from having zero size.
const MIN_CELL_DEGREES = 0.00001;

/** An upper bound that allows for partial cells at the edges and at the antimeridian. */
export const MAX_CELL_COUNT = (COLUMN_COUNT + 3) * (ROW_COUNT + 2);

export interface CellSize {
  latDegrees: number;
  lngDegrees: number;
}

/** The size of cells that look square on a Mercator map. */
export function getCellSize({ north, south, east, west }: Bounds): CellSize {
  const lngSpan = east >= west ? east - west : east - west + 360;
  const lngScale = Math.cos((((north + south) / 2) * Math.PI) / 180);
  const latDegrees = Math.max(
    (north - south) / ROW_COUNT,
    (lngSpan * lngScale) / COLUMN_COUNT,
    MIN_CELL_DEGREES,
  );
  return { latDegrees, lngDegrees: latDegrees / lngScale };
}

function mergeClusters(first: BusinessCluster, second: BusinessCluster): BusinessCluster {
  // The larger cluster keeps its position, so merging cannot create a new overlap.
  return {
    ...first,
    count: first.count + second.count,
    bounds: mergeBounds(first.bounds, second.bounds),
    business: null,
  };
}

function isOverlapping(first: BusinessCluster, second: BusinessCluster, size: CellSize): boolean {
  const rowOffset = (first.lat - second.lat) / size.latDegrees;
  const columnOffset = (first.lng - second.lng) / size.lngDegrees;
  return Math.hypot(rowOffset, columnOffset) < 1;
}

/** Merges the clusters of adjacent cells whose markers would cover each other. */
export function mergeOverlappingClusters(
  cells: BusinessCluster[],
  size: CellSize,
): BusinessCluster[] {
  const clusters: BusinessCluster[] = [];
  for (const cell of cells.toSorted((first, second) => second.count - first.count)) {
    const index = clusters.findIndex((cluster) => isOverlapping(cluster, cell, size));
    const overlappingCluster = clusters[index];
    if (overlappingCluster) clusters[index] = mergeClusters(overlappingCluster, cell);
    else clusters.push(cell);
  }
  return clusters;
}
