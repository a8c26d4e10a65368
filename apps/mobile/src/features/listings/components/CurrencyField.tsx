import { CURRENCIES, foldText, type Currency } from '@townlane/contract';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useCurrentCity } from '@/features/cities';
import { useDisclosure } from '@/lib';
import {
  EmptyState,
  FieldFrame,
  PickerInput,
  Row,
  SearchBar,
  Sheet,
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

export function CurrencyField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactNode {
  const { value, errorMessage, onChange } = useField<string, Values, Output>(props);
  const city = useCurrentCity();
  const sheet = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const currencies = searchCurrencies(searchText, [city.currency, value, ...COMMON_CODES]);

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
      <Sheet
        {...sheet}
        size="full"
        title={props.label}
        header={
          <SearchBar
            variant="filled"
            placeholder="Search all currencies"
            value={searchText}
            onChangeText={setSearchText}
            className="mx-4 mb-2"
          />
        }
      >
        {currencies.map(({ code, name }) => (
          <Row
            key={code}
            label={name}
            description={code}
            isSelected={code === value}
            onPress={() => selectCurrency(code)}
          />
        ))}
        {currencies.length === 0 ? (
          <EmptyState
            illustration="bank"
            title="No currency by that name"
            message="Try its three-letter code, such as EUR."
          />
        ) : null}
      </Sheet>
    </FieldFrame>
  );
}
