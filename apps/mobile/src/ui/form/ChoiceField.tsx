import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../primitives/Chip';
import type { Option } from '../primitives/option';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<unknown>[];
}

/** One of a few options, as chips. A second tap clears an optional field to null. */
export function ChoiceField<Values extends FieldValues, Output>({
  options,
  ...props
}: ChoiceFieldProps<Values, Output>): ReactNode {
  const { value, errorMessage, onChange } = useField(props);
  return (
    <FieldFrame {...props} errorMessage={errorMessage}>
      <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              isSelected={isSelected}
              onPress={() => onChange(isSelected && props.isOptional ? null : option.value)}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}
