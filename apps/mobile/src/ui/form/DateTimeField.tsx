import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DateTimeInput, type DateTimeOptions } from './DateTimeInput';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

/** A `YYYY-MM-DD` date or an `HH:mm` time. An optional field clears to null. */
export function DateTimeField<Values extends FieldValues, Output>({
  mode,
  minDate,
  maxDate,
  ...props
}: FieldProps<Values, Output> & DateTimeOptions): ReactNode {
  const { value, errorMessage, onChange } = useField<string | null, Values, Output>(props);
  return (
    <FieldFrame {...props} errorMessage={errorMessage}>
      <DateTimeInput
        label={props.label}
        mode={mode}
        minDate={minDate}
        maxDate={maxDate}
        value={value}
        hasError={Boolean(errorMessage)}
        onChange={onChange}
        onClear={props.isOptional ? () => onChange(null) : undefined}
      />
    </FieldFrame>
  );
}
