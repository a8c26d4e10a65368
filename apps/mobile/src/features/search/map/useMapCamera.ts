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
import { centerBounds, extendBounds, fitCamera } from './mapGeometry';

const CITY_ZOOM = 11;
const MAX_OVERVIEW_ZOOM = 15;

/** The device's position, or null when it is unknown or outside `city`. */
function usePositionInCity(city: Coordinates): Coordinates | null {
  const position = useDevicePosition();
  const isInCity = position && getDistanceMeters(city, position) <= MAX_DISTANCE_FROM_CITY_METERS;
  return isInCity ? position : null;
}

/**
 * A camera that shows the results of each new search: together with the device's position, or
 * without one, centred on the city centre. It stays while the search is limited to an area.
 */
export function useMapCamera(
  text: string,
  filters: BusinessFilters,
): [MapCamera, (camera: MapCamera) => void] {
  const city = useCurrentCity();
  const position = usePositionInCity(city);
  const size = useWindowDimensions();
  const filterQuery = useFilterQuery(text, { ...filters, area: null });
  const overview = useBusinessMap(filterQuery);
  const [camera, setCamera] = useState<MapCamera>(
    filters.area ?? { center: position ?? city, zoom: CITY_ZOOM },
  );
  const [framedKey, setFramedKey] = useState<string | null>(null);

  const searchKey = filters.area ? null : JSON.stringify(filterQuery);
  const bounds = overview.isPlaceholderData ? null : overview.data?.bounds;
  if (searchKey !== framedKey && bounds) {
    setFramedKey(searchKey);
    const framedBounds = position ? extendBounds(bounds, position) : centerBounds(bounds, city);
    if (!filters.area) setCamera(fitCamera(framedBounds, size, MAX_OVERVIEW_ZOOM));
  }

  function moveCamera(nextCamera: MapCamera): void {
    // An overview that arrives later must not undo the move.
    setFramedKey(searchKey);
    setCamera(nextCamera);
  }
  return [camera, moveCamera];
}
