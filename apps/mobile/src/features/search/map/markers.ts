import { getDistanceMeters, type BusinessCluster } from '@townlane/contract';

import type { MapMarker } from '@/device';
import { formatDecimal, formatInteger } from '@/lib';

// Closer businesses still overlap at the highest zoom.
const MIN_SEPARABLE_METERS = 30;

export function getMarkerId({ business, lat, lng }: BusinessCluster): string {
  return business?.id ?? `${lat},${lng}`;
}

export function createMarker(cluster: BusinessCluster): MapMarker {
  const { lat, lng, count, business } = cluster;
  const ratingLabel = business?.ratingAvg ? formatDecimal(business.ratingAvg) : null;
  const name = business?.name ?? `${formatInteger(count)} businesses`;
  const accessibilityLabel = ratingLabel ? `${name}, rated ${ratingLabel}` : name;
  return { id: getMarkerId(cluster), lat, lng, count, ratingLabel, accessibilityLabel };
}

export function isSeparable({ bounds }: BusinessCluster): boolean {
  const northEast = { lat: bounds.north, lng: bounds.east };
  const southWest = { lat: bounds.south, lng: bounds.west };
  return getDistanceMeters(northEast, southWest) >= MIN_SEPARABLE_METERS;
}
