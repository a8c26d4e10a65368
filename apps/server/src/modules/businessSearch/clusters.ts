import { mergeBounds, type BusinessCluster } from '@townlane/contract';

interface CellSize {
  latDegrees: number;
  lngDegrees: number;
}

export interface GridCell extends BusinessCluster {
  size: CellSize;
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
export function mergeOverlappingClusters(cells: GridCell[]): BusinessCluster[] {
  const clusters: BusinessCluster[] = [];
  for (const { size, ...cell } of cells.toSorted((first, second) => second.count - first.count)) {
    const index = clusters.findIndex((cluster) => isOverlapping(cluster, cell, size));
    const overlappingCluster = clusters[index];
    if (overlappingCluster) clusters[index] = mergeClusters(overlappingCluster, cell);
    else clusters.push(cell);
  }
  return clusters;
}
