import type { City } from '@townlane/contract';
import { useState, type ReactNode } from 'react';

import { navigateBack } from '@/lib';
import { Header, Screen, SearchBar } from '@/ui';

import { CityPickerContent } from '../components/CityPickerContent';
import { useSetCurrentCity } from '../hooks';

export function CityPickerScreen(): ReactNode {
  const setCurrentCity = useSetCurrentCity();
  const [searchText, setSearchText] = useState('');

  function selectCity(city: City): void {
    setCurrentCity(city);
    navigateBack();
  }

  return (
    <Screen header={<Header variant="modal" title="Change city" />}>
      <SearchBar
        placeholder="Search cities"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4 my-2"
      />
      <CityPickerContent searchText={searchText} onSelect={selectCity} />
    </Screen>
  );
}
