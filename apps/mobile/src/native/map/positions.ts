import type { Coordinates } from '@townlane/contract';

/** GeoJSON puts the longitude first. */
export function convertToPosition({ lat, lng }: Coordinates): [lng: number, lat: number] {
  return [lng, lat];
}

/** Mapbox reports longitudes beyond ±180 near the antimeridian, which the API refuses. */
export function convertToCoordinates([lng = 0, lat = 0]: GeoJSON.Position): Coordinates {
  return { lat, lng: Math.max(-180, Math.min(180, lng)) };
}
