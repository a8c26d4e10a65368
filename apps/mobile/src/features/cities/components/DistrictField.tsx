import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useDebouncedValue } from '@/lib';
import { Chip, ChipRow, TextField, useField, type FieldProps } from '@/ui';

import { useDistrictSearch } from '../hooks';

interface DistrictFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  cityId: number;
}

/** Free text, with the city's matching districts as one line of suggestions. */
export function DistrictField<Values extends FieldValues, Output>({
  cityId,
  ...props
}: DistrictFieldProps<Values, Output>): ReactNode {
  const { value, onChange } = useField<string | null, Values, Output>(props);
  const text = (value ?? '').trim();
  const districts = useDistrictSearch(cityId, useDebouncedValue(text)).data?.items ?? [];
  const isChosen = districts.some((district) => district.name === text);

  return (
    <View>
      <TextField
        {...props}
        placeholder="Neighbourhood"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {districts.length > 0 && !isChosen ? (
        <View role="radiogroup" aria-label="Suggested districts" className="-mx-4">
          <ChipRow>
            {districts.map(({ name }) => (
              <Chip key={name} role="radio" label={name} onPress={() => onChange(name)} />
            ))}
          </ChipRow>
        </View>
      ) : null}
    </View>
  );
}
