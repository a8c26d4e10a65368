import { useQueryClient } from '@tanstack/react-query';
import type { City } from '@townlane/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useDisclosure } from '@/lib';
import { FieldFrame, Icon, PickerInput, SearchSheet, useField, type FieldProps } from '@/ui';

import { getCityQueryKey, useCity } from '../hooks';
import { CityResults } from './CityResults';

interface CityFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Lets the form reset what depends on the city, such as a pin or a currency. */
  onCityChange?: (city: City) => void;
}

/** A form field whose value is a city id. It leaves the app's current city as it is. */
export function CityField<Values extends FieldValues, Output>({
  onCityChange,
  ...props
}: CityFieldProps<Values, Output>): ReactNode {
  const { value: cityId, errorMessage, onChange } = useField<number, Values, Output>(props);
  const queryClient = useQueryClient();
  const selectedCity = useCity(cityId).data;
  const sheet = useDisclosure();

  function selectCity(city: City): void {
    sheet.onClose();
    if (city.id === cityId) return;
    queryClient.setQueryData(getCityQueryKey(city.id), city);
    onChange(city.id);
    onCityChange?.(city);
  }

  return (
    <FieldFrame {...props} errorMessage={errorMessage}>
      <PickerInput
        label={props.label}
        valueLabel={selectedCity?.name}
        placeholder="Choose a city"
        leading={<Icon name="location" size={18} color="primary" />}
        hasError={Boolean(errorMessage)}
        onPress={sheet.onOpen}
      />
      <SearchSheet {...sheet} title="Choose a city" placeholder="Search cities">
        {(searchText) => (
          <CityResults searchText={searchText} selectedCityId={cityId} onSelect={selectCity} />
        )}
      </SearchSheet>
    </FieldFrame>
  );
}
