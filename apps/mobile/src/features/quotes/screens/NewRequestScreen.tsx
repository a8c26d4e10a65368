import { categoryIdParamSchema, cityIdParamSchema } from '@townlane/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useCurrentCity } from '@/features/cities';
import { SignInGate } from '@/ui';

import { RequestForm } from '../components/RequestForm';

/** A link may preset these fields. A missing or malformed one leaves its field at the default. */
const presetSchema = z.object({
  categoryId: categoryIdParamSchema.nullable().catch(null),
  cityId: cityIdParamSchema.nullable().catch(null),
  title: z.string().catch(''),
  description: z.string().catch(''),
});

export function NewRequestScreen(): ReactNode {
  const preset = presetSchema.parse(useLocalSearchParams());
  const currentCity = useCurrentCity();
  const defaultValues = {
    ...preset,
    cityId: preset.cityId ?? currentCity.id,
    photoUrls: [],
    district: '',
    neededBy: null,
    budget: null,
  };
  return (
    <SignInGate>
      <RequestForm defaultValues={defaultValues} />
    </SignInGate>
  );
}
