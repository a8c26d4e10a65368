import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { Option } from '../primitives/option';
import { ChoiceChips } from './ChoiceChips';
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
    <ChoiceChips
      {...props}
      options={options}
      value={value}
      errorMessage={errorMessage}
      onChange={(choice) => onChange(choice === value && props.isOptional ? null : choice)}
    />
  );
}
