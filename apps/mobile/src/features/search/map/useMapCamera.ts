import {
  getDistanceMeters,
  MAX_DISTANCE_FROM_CITY_METERS,
  type Coordinates,
} from '@townlane/contract';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapCamera } from '@/device';
import { useCurrentCity } from '@/features/cities';
import { useDevicePosition } from '@/ui';

import type { BusinessFilters } from '../filters';
import { useBusinessMap, useFilterQuery } from '../hooks';
import { extendBounds, fitCamera } from './mapGeometry';

const CITY_ZOOM = 11;
const MAX_OVERVIEW_ZOOM = 15;

/** The device's position if it is in the city, or else the city centre. */
function useOrigin(): Coordinates {
  const city = useCurrentCity();
  const position = useDevicePosition();
  const isInCity = position && getDistanceMeters(city, position) <= MAX_DISTANCE_FROM_CITY_METERS;
  return isInCity ? position : city;
}

/**
 * A camera that starts on the origin, then frames it together with the results of each new search.
 * It stays where it is while the search is limited to an area.
 */
export function useMapCamera(
  text: string,
  filters: BusinessFilters,
): [MapCamera, (camera: MapCamera) => void] {
  const origin = useOrigin();
  const size = useWindowDimensions();
  const filterQuery = useFilterQuery(text, { ...filters, area: null });
  const overview = useBusinessMap(filterQuery);
  const [camera, setCamera] = useState<MapCamera>(
    filters.area ?? { center: origin, zoom: CITY_ZOOM },
  );
  const [framedKey, setFramedKey] = useState<string | null>(null);

  const searchKey = filters.area ? null : JSON.stringify(filterQuery);
  const bounds = overview.isPlaceholderData ? null : overview.data?.bounds;
  if (searchKey !== framedKey && bounds) {
    setFramedKey(searchKey);
    if (!filters.area) setCamera(fitCamera(extendBounds(bounds, origin), size, MAX_OVERVIEW_ZOOM));
  }
  return [camera, setCamera];
}
