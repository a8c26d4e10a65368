import type { UseQueryResult } from '@tanstack/react-query';
import type { BusinessMap } from '@townlane/contract';
import { useState } from 'react';

import type { MapRegion } from '@/device';

import type { FilterProps } from '../filters';
import { useBusinessMap, useFilterQuery } from '../hooks';

interface MapSearch {
  query: UseQueryResult<BusinessMap>;
  /** The region that `query` covers; null until the map has reported one. */
  searchedRegion: MapRegion | null;
  /** Limits the search to where the user has moved the map; null until they move it. */
  searchArea: (() => void) | null;
  handleRegionChange: (region: MapRegion, isUserGesture: boolean) => void;
}

/** Loads clusters wherever the app moves the map, and on request where the user moves it. */
export function useMapSearch(text: string, { filters, onFiltersChange }: FilterProps): MapSearch {
  const [searchedRegion, setSearchedRegion] = useState(filters.area);
  const [pannedRegion, setPannedRegion] = useState<MapRegion | null>(null);
  const query = useBusinessMap(useFilterQuery(text, { ...filters, area: searchedRegion }));

  function searchRegion(region: MapRegion, limitsList: boolean): void {
    setSearchedRegion(region);
    setPannedRegion(null);
    if (limitsList) onFiltersChange({ area: region });
  }

  function handleRegionChange(region: MapRegion, isUserGesture: boolean): void {
    if (isUserGesture) setPannedRegion(region);
    else searchRegion(region, filters.area !== null);
  }

  const searchArea = pannedRegion ? () => searchRegion(pannedRegion, true) : null;
  return { query, searchedRegion, searchArea, handleRegionChange };
}
