import { CURRENCIES, foldText, type Currency } from '@townlane/contract';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useCurrentCity } from '@/features/cities';
import { useDisclosure } from '@/lib';
import {
  EmptyState,
  FieldFrame,
  PickerInput,
  Row,
  SearchSheet,
  useField,
  type FieldProps,
} from '@/ui';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY'];
const MAX_RESULT_COUNT = 20;

function searchCurrencies(searchText: string, suggestedCodes: string[]): Currency[] {
  const text = foldText(searchText.trim());
  if (text === '')
    return [...new Set(suggestedCodes)].flatMap((code) =>
      CURRENCIES.filter((currency) => currency.code === code),
    );

  const matches = CURRENCIES.filter(({ code, name }) => foldText(`${code} ${name}`).includes(text));
  return matches.slice(0, MAX_RESULT_COUNT);
}

interface CurrencyOptionsProps {
  currencies: Currency[];
  selectedCode: string;
  onSelect: (code: string) => void;
}

function CurrencyOptions({ currencies, selectedCode, onSelect }: CurrencyOptionsProps): ReactNode {
  if (currencies.length === 0) {
    return (
      <EmptyState
        illustration="bank"
        title="No currency by that name"
        message="Try its three-letter code, such as EUR."
      />
    );
  }
  return currencies.map(({ code, name }) => (
    <Row
      key={code}
      label={name}
      description={code}
      isSelected={code === selectedCode}
      onPress={() => onSelect(code)}
    />
  ));
}

export function CurrencyField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { value, errorMessage, onChange } = useField<string, Values, Output>(props);
  const city = useCurrentCity();
  const sheet = useDisclosure();

  function selectCurrency(code: string): void {
    sheet.onClose();
    onChange(code);
  }

  return (
    <FieldFrame {...props} errorMessage={errorMessage}>
      <PickerInput
        label={props.label}
        valueLabel={value}
        placeholder="Choose"
        onPress={sheet.onOpen}
      />
      <SearchSheet {...sheet} title={props.label} placeholder="Search all currencies">
        {(searchText) => (
          <CurrencyOptions
            currencies={searchCurrencies(searchText, [city.currency, value, ...COMMON_CODES])}
            selectedCode={value}
            onSelect={selectCurrency}
          />
        )}
      </SearchSheet>
    </FieldFrame>
  );
}
