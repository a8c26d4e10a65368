import { zodResolver } from '@hookform/resolvers/zod';
import { QUOTE_REQUEST_TTL_DAYS } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useCategory } from '@/features/categories';
import { useCity } from '@/features/cities';
import { usePushPrompt } from '@/features/notifications';
import { hrefs } from '@/lib';
import { FormScreen, ScreenQueryBoundary, useFormFlow, type FormStep } from '@/ui';

import { useCreateQuoteRequest } from '../mutationHooks';
import { requestFormSchema, type RequestFormValues } from '../requestFormSchema';
import { RequestJobStep } from './RequestJobStep';
import { RequestLogisticsStep } from './RequestLogisticsStep';
import { RequestReviewStep } from './RequestReviewStep';

const STEPS: FormStep<RequestFormValues>[] = [
  { title: 'What do you need?', fields: ['categoryId', 'title', 'description', 'photoUrls'] },
  { title: 'Where and when?', fields: ['cityId', 'district', 'neededBy', 'budget'] },
  {
    title: 'Ready to send?',
    description: `It’s free, stays open for ${QUOTE_REQUEST_TTL_DAYS} days, and you don’t have to accept any offer.`,
    fields: [],
  },
];

export function RequestForm({ defaultValues }: { defaultValues: RequestFormValues }): ReactNode {
  const { mutateAsync: createRequest } = useCreateQuoteRequest();
  const form = useForm({ resolver: zodResolver(requestFormSchema), defaultValues });
  const [cityId, categoryId] = useWatch({ control: form.control, name: ['cityId', 'categoryId'] });
  const cityQuery = useCity(cityId);
  const category = useCategory(categoryId);
  const promptForPush = usePushPrompt();
  const flow = useFormFlow({
    form,
    steps: STEPS,
    async onSubmit(input, idempotencyKey) {
      const request = await createRequest({ input, idempotencyKey });
      router.replace(hrefs.quoteRequest(request.id));
      promptForPush('We’ll tell you as soon as a business sends an offer or asks a question.');
    },
  });

  return (
    <ScreenQueryBoundary query={cityQuery} layout="form">
      {(city) => {
        const stepProps = { form, city, category };
        return (
          <FormScreen title="Request quotes" flow={flow} submitLabel="Send request">
            {flow.stepIndex === 0 ? <RequestJobStep {...stepProps} /> : null}
            {flow.stepIndex === 1 ? <RequestLogisticsStep {...stepProps} /> : null}
            {flow.stepIndex === 2 ? <RequestReviewStep {...stepProps} /> : null}
          </FormScreen>
        );
      }}
    </ScreenQueryBoundary>
  );
}
