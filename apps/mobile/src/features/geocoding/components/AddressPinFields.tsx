import {
  getDistanceMeters,
  MAX_DISTANCE_FROM_CITY_METERS,
  type Coordinates,
  type GeocodeResult,
} from '@townlane/contract';
import { useState, type ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { useCity } from '@/features/cities';
import { showToast } from '@/lib';
import { Button, FieldFrame, PinPicker, TextField, useField, type FieldProps } from '@/ui';

import { useAddressSuggestions, useGeocode } from '../hooks';
import { AddressSuggestions } from './AddressSuggestions';
import { PinStatus } from './PinStatus';

const ZOOM_LEVELS = { address: 15.5, street: 13.5, postcode: 13, district: 13, city: 11 };

interface AddressPinFieldsProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /**
   * The field that holds the saved or dragged pin as a GeocodeResult. It is null while the pin
   * follows the address, which the server then geocodes to the point shown here.
   */
  pinName: FieldPath<Values>;
  cityId: number;
  /** The server will round the pin, so it need not be exact. */
  isPrivate?: boolean;
}

/** An address with suggestions, and its pin on a map. */
export function AddressPinFields<Values extends FieldValues, Output>({
  pinName,
  cityId,
  isPrivate = false,
  ...props
}: AddressPinFieldsProps<Values, Output>): ReactNode {
  const address = useField<string, Values, Output>(props);
  const pin = useField<GeocodeResult | null, Values, Output>({ form: props.form, name: pinName });
  const city = useCity(cityId).data;
  const geocode = useGeocode(cityId, address.value);
  const [isSuggesting, setIsSuggesting] = useState(false);
  const suggestions = useAddressSuggestions(cityId, isSuggesting ? address.value : '');
  const [earlierPin, setEarlierPin] = useState<GeocodeResult | null>(null);

  const point = pin.value ?? geocode.data;
  // The map stays on the last point while the next address is being geocoded.
  const [lastPoint, setLastPoint] = useState(point);
  if (point && point !== lastPoint) setLastPoint(point);
  const mapPosition = lastPoint ?? city;
  const precision = (geocode.isError ? point : lastPoint)?.precision ?? 'city';
  const isUnfinished = precision === 'city' && suggestions.length > 0;
  const showsStatus = (lastPoint !== undefined || geocode.isError) && !isUnfinished;

  function releasePin(): void {
    if (pin.value?.precision === 'address') setEarlierPin(pin.value);
    pin.onChange(null);
  }

  function handleTyping(): void {
    setIsSuggesting(true);
    releasePin();
  }

  function selectSuggestion(text: string): void {
    Keyboard.dismiss();
    setIsSuggesting(false);
    address.onChange(text);
    releasePin();
  }

  function placePin({ lat, lng }: Coordinates): void {
    if (city && getDistanceMeters(city, { lat, lng }) > MAX_DISTANCE_FROM_CITY_METERS) {
      showToast('error', `That spot is too far from ${city.name}.`);
      return;
    }
    setEarlierPin(null);
    pin.onChange({ lat, lng, precision: 'address' });
  }

  return (
    <>
      <View>
        <TextField
          {...props}
          placeholder="Street and number"
          autoComplete="street-address"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={handleTyping}
          onSubmitEditing={() => setIsSuggesting(false)}
        />
        <AddressSuggestions suggestions={suggestions} onSelect={selectSuggestion} />
      </View>
      <FieldFrame label="Pin on the map" errorMessage={pin.errorMessage}>
        <View className="gap-3">
          {showsStatus ? <PinStatus precision={precision} isPrivate={isPrivate} /> : null}
          {mapPosition ? (
            <PinPicker
              position={mapPosition}
              zoom={ZOOM_LEVELS[precision]}
              onPositionChange={placePin}
            />
          ) : null}
          {earlierPin ? (
            <Button
              variant="secondary"
              size="small"
              icon="arrow-undo"
              label="Keep my earlier pin"
              onPress={() => placePin(earlierPin)}
              className="self-start"
            />
          ) : null}
        </View>
      </FieldFrame>
    </>
  );
}
