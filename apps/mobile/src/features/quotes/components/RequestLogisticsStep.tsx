import { getLocalDate } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CityField, DistrictField } from '@/features/cities';
import { useCurrentTime } from '@/lib';
import { DateTimeField, PriceField } from '@/ui';

import type { RequestStepProps } from '../requestFormSchema';
import { UsualPriceLine } from './UsualPriceLine';

export function RequestLogisticsStep({ form, city, category }: RequestStepProps): ReactNode {
  const today = getLocalDate(useCurrentTime(), city.timeZone);
  return (
    <>
      <CityField
        form={form}
        name="cityId"
        label="City"
        onCityChange={() => form.setValue('district', '')}
      />
      <DistrictField form={form} name="district" label="District" isOptional cityId={city.id} />
      <DateTimeField
        form={form}
        name="neededBy"
        label="Needed by"
        mode="date"
        minDate={today}
        isOptional
        hint="Leave it empty if you’re flexible."
      />
      <View className="gap-3">
        <PriceField form={form} name="budget" label="Budget" isOptional currency={city.currency} />
        {category ? (
          <UsualPriceLine
            request={{
              categoryId: category.id,
              categoryName: category.name,
              cityId: city.id,
              cityName: city.name,
            }}
          />
        ) : null}
      </View>
    </>
  );
}
