import { formatAmountInput, getCurrencyExponent, parsePrice } from '@townlane/contract';
import { useEffect, useRef, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DECIMAL_SEPARATOR, formatPrice } from '@/lib';

import { AmountField } from './AmountField';
import { useField, type FieldProps } from './useField';

interface PriceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  currency: string;
  /** Follows the formatted amount, as in "per month". */
  periodLabel?: string;
  /** False where a currency picker is beside the field. */
  showsCurrency?: boolean;
  placeholder?: string;
}

/** The same number of major units in another currency, or null if it has no such amount. */
function rescalePrice(price: number, fromCurrency: string, toCurrency: string): number | null {
  const text = formatAmountInput(price, getCurrencyExponent(fromCurrency), '.');
  // The leading zero keeps "1.250" from being read as a grouped integer.
  const result = parsePrice(`0${text}`, toCurrency, '.');
  return result.isValid ? result.amount : null;
}

/** Typed in major units. The value is minor units, or null when blank. */
export function PriceField<Values extends FieldValues, Output>({
  currency,
  periodLabel = '',
  showsCurrency = true,
  ...props
}: PriceFieldProps<Values, Output>): ReactNode {
  const { value, onChange } = useField<number | null, Values, Output>(props);
  const currencyRef = useRef(currency);

  useEffect(() => {
    if (currencyRef.current === currency) return;
    if (value) onChange(rescalePrice(value, currencyRef.current, currency));
    currencyRef.current = currency;
  }, [currency, value, onChange]);

  return (
    <AmountField
      {...props}
      inputMode="decimal"
      suffix={showsCurrency ? currency : undefined}
      parseText={(text) => parsePrice(text, currency, DECIMAL_SEPARATOR)}
      formatText={(price) =>
        formatAmountInput(price, getCurrencyExponent(currency), DECIMAL_SEPARATOR)
      }
      formatPreview={(price) => `${formatPrice(price, currency)} ${periodLabel}`.trim()}
    />
  );
}
