import { hasDealType, normalizeDealTerms, PRICE_PERIODS } from '@townlane/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useHasLargeText } from '@/theme';
import { ChoiceField, PriceField } from '@/ui';

import { CurrencyField } from '../components/CurrencyField';
import type { ListingFormProps } from './values';

const PAY_PERIOD_OPTIONS = PRICE_PERIODS.map((period) => ({
  value: period,
  label: `Per ${period}`,
}));
const SERVICE_PERIOD_OPTIONS = [{ value: null, label: 'Fixed price' }, ...PAY_PERIOD_OPTIONS];

export function PriceFields({ form }: ListingFormProps): ReactNode {
  const [kind, dealType, pricePeriod, currency] = useWatch({
    control: form.control,
    name: ['kind', 'dealType', 'pricePeriod', 'currency'],
  });
  const hasLargeText = useHasLargeText();
  const terms = normalizeDealTerms(kind, { dealType, pricePeriod });
  const isJob = kind === 'job';
  const amountLabel = isJob ? 'Pay' : 'Price';

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <View className="flex-1">
          <PriceField
            form={form}
            name="price"
            label={terms.dealType === 'rent' ? `Rent per ${terms.pricePeriod}` : amountLabel}
            hint={hasDealType(kind) ? 'Enter 0 if it’s free.' : 'Enter 0 to show “Ask”.'}
            currency={currency}
            showsCurrency={false}
            periodLabel={terms.pricePeriod ? `per ${terms.pricePeriod}` : undefined}
          />
        </View>
        <View className={hasLargeText ? 'w-full' : 'w-28'}>
          <CurrencyField form={form} name="currency" label="Currency" />
        </View>
      </View>
      {hasDealType(kind) ? null : (
        <ChoiceField
          form={form}
          name="pricePeriod"
          label={isJob ? 'Pay period' : 'Rate'}
          options={isJob ? PAY_PERIOD_OPTIONS : SERVICE_PERIOD_OPTIONS}
        />
      )}
    </>
  );
}
