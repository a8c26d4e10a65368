import { parseAmount, type ParsedAmount } from '@townlane/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DECIMAL_SEPARATOR } from '@/lib';
import { AmountField, type FieldProps } from '@/ui';

import type { LocalUnit } from '../units';

interface MeasureFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  unit: LocalUnit;
  placeholder?: string;
}

/** Typed in the locale's unit. The value is metric. */
export function MeasureField<Values extends FieldValues, Output>({
  unit,
  ...props
}: MeasureFieldProps<Values, Output>): ReactNode {
  function parseText(text: string): ParsedAmount {
    const result = parseAmount(text, 0, DECIMAL_SEPARATOR);
    if (!result.isValid || result.amount === null) return result;
    return { isValid: true, amount: unit.convertToMetric(result.amount) };
  }

  return (
    <AmountField
      {...props}
      inputMode="numeric"
      suffix={unit.symbol}
      parseText={parseText}
      formatText={(metricValue) => String(unit.convertFromMetric(metricValue))}
    />
  );
}
