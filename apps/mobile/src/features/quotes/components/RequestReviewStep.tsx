import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice, Text } from '@/ui';

import type { RequestStepProps } from '../requestFormSchema';
import { AudienceNotice } from './AudienceNotice';
import { RequestDetails } from './RequestDetails';

export function RequestReviewStep({ form, city, category }: RequestStepProps): ReactNode {
  const values = form.getValues();
  const preview = {
    ...values,
    description: values.description.trim(),
    district: values.district?.trim() ?? null,
    categoryName: category?.name ?? '',
    cityName: city.name,
    currency: city.currency,
  };
  return (
    <View className="gap-3">
      <View className="gap-2 rounded-lg bg-page p-4">
        <Text variant="heading">{values.title.trim()}</Text>
        <RequestDetails request={preview} />
      </View>
      {category ? <AudienceNotice city={city} category={category} /> : null}
      <Notice
        tone="neutral"
        icon="lock-closed"
        message="They see your first name and this request, never your email or phone. Once it closes, only the business you hire keeps the photos."
      />
    </View>
  );
}
