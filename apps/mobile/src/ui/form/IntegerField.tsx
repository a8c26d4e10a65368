import { parseAmount } from '@townlane/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DECIMAL_SEPARATOR } from '@/lib';

import { AmountField } from './AmountField';
import type { FieldProps } from './useField';

interface IntegerFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  placeholder?: string;
  /** A unit after the number. */
  suffix?: string;
}

/** A whole number of at least 0, or null when blank. Accepts grouped digits such as "45,000". */
export function IntegerField<Values extends FieldValues, Output>(
  props: IntegerFieldProps<Values, Output>,
): ReactNode {
  return (
    <AmountField
      {...props}
      inputMode="numeric"
      parseText={(text) => parseAmount(text, 0, DECIMAL_SEPARATOR)}
      formatText={String}
    />
  );
}
