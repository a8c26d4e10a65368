import type { City, Coordinates, ListingFields } from '@townlane/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { CityField, DistrictField, useCity, useDistrictSearch } from '@/features/cities';
import { useDebouncedValue } from '@/lib';
import { Button, FieldFrame, PinPicker, useField } from '@/ui';

import type { ListingFormProps } from './values';

const PIN_ZOOM = 13;

function setPin(form: ListingFormProps['form'], pin: Coordinates | null): void {
  form.setValue('lat', pin?.lat ?? null, { shouldDirty: true });
  form.setValue('lng', pin?.lng ?? null, { shouldDirty: true });
  form.clearErrors('lat');
}

function PinField({ form }: ListingFormProps): ReactNode {
  const { value: lat, errorMessage } = useField<number | null, ListingFields, ListingFields>({
    form,
    name: 'lat',
  });
  const [lng, cityId, district, businessId] = useWatch({
    control: form.control,
    name: ['lng', 'cityId', 'district', 'businessId'],
  });
  const city = useCity(cityId).data;
  const districtName = useDebouncedValue((district ?? '').trim());
  const districts = useDistrictSearch(cityId, districtName).data?.items;
  const startPosition = districts?.find(({ name }) => name === districtName) ?? city ?? null;

  return (
    <FieldFrame
      label="Map pin"
      isOptional
      errorMessage={errorMessage}
      hint={
        businessId
          ? 'A business’s pin is public.'
          : 'For your privacy, we keep only the area around the pin.'
      }
    >
      {lat !== null && lng !== null ? (
        <PinPicker
          position={{ lat, lng }}
          zoom={PIN_ZOOM}
          onPositionChange={(pin) => setPin(form, pin)}
        >
          <Button
            variant="destructiveText"
            size="small"
            label="Remove pin"
            onPress={() => setPin(form, null)}
          />
        </PinPicker>
      ) : (
        <Button
          variant="secondary"
          icon="location-outline"
          label="Add a pin"
          isDisabled={!startPosition}
          onPress={() => setPin(form, startPosition)}
        />
      )}
    </FieldFrame>
  );
}

export function LocationFields({ form }: ListingFormProps): ReactNode {
  const cityId = useWatch({ control: form.control, name: 'cityId' });

  function handleCityChange(city: City): void {
    setPin(form, null);
    form.setValue('district', null);
    // A typed price keeps the currency that it was typed in.
    if (form.getValues('price') === null) form.setValue('currency', city.currency);
  }

  return (
    <>
      <CityField form={form} name="cityId" label="City" onCityChange={handleCityChange} />
      <DistrictField form={form} name="district" label="District" isOptional cityId={cityId} />
      <PinField form={form} />
    </>
  );
}
