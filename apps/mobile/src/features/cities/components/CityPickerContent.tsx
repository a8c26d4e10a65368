import type { City } from '@townlane/contract';
import type { ReactNode } from 'react';

import { usePreference } from '@/runtime';
import { RowGroup, ScrollContent } from '@/ui';

import { CityResults } from './CityResults';
import { LocateCityButton } from './LocateCityButton';

export function CityPickerContent({
  searchText,
  onSelect,
}: {
  searchText: string;
  onSelect: (city: City) => void;
}): ReactNode {
  const currentCity = usePreference('city');
  const isSearching = searchText.trim() !== '';
  return (
    <ScrollContent>
      {isSearching ? null : <LocateCityButton onSelect={onSelect} />}
      <RowGroup title={isSearching ? undefined : 'Suggested cities'}>
        <CityResults searchText={searchText} selectedCityId={currentCity?.id} onSelect={onSelect} />
      </RowGroup>
    </ScrollContent>
  );
}
