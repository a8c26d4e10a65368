import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useDisclosure } from '@/lib';

import { OptionSheet } from '../overlay/OptionSheet';
import type { Option } from '../primitives/option';
import { FieldFrame } from './FieldFrame';
import { PickerInput } from './PickerInput';
import { useField, type FieldProps } from './useField';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<unknown>[];
}

/** One of many options, chosen in a sheet. An optional field clears to null. */
export function SelectField<Values extends FieldValues, Output>({
  options,
  ...props
}: SelectFieldProps<Values, Output>): ReactNode {
  const { value, errorMessage, onChange } = useField(props);
  const sheet = useDisclosure();
  return (
    <FieldFrame {...props} errorMessage={errorMessage}>
      <PickerInput
        label={props.label}
        valueLabel={options.find((option) => option.value === value)?.label}
        placeholder="Choose"
        hasError={Boolean(errorMessage)}
        onPress={sheet.onOpen}
        onClear={props.isOptional ? () => onChange(null) : undefined}
      />
      <OptionSheet
        {...sheet}
        title={props.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
