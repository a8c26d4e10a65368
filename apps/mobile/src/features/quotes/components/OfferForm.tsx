import { zodResolver } from '@hookform/resolvers/zod';
import {
  createOfferSchema,
  getLocalDate,
  OFFER_NOTE_LIMITS,
  type InboxRequest,
} from '@townlane/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { navigateBack, showToast, useCurrentTime } from '@/lib';
import {
  DateTimeField,
  FormScreen,
  IntegerField,
  Notice,
  PriceField,
  TextField,
  useFormFlow,
} from '@/ui';

import { useSendOffer } from '../mutationHooks';
import { RequestSummary } from './RequestSummary';
import { UsualPriceLine } from './UsualPriceLine';

// A blank number field is null.
const { price: priceSchema, durationDays: durationSchema } = createOfferSchema.shape;
const offerFormSchema = createOfferSchema.extend({
  price: priceSchema.nullable().pipe(priceSchema),
  durationDays: durationSchema.nullable().pipe(durationSchema),
});

export function OfferForm({ request }: { request: InboxRequest }): ReactNode {
  const { businessId, customerFirstName, timeZone } = request;
  const today = getLocalDate(useCurrentTime(), timeZone);
  const { mutateAsync: sendOffer } = useSendOffer(request.id);
  const form = useForm({
    resolver: zodResolver(offerFormSchema),
    defaultValues: {
      businessId,
      price: null,
      durationDays: null,
      note: '',
      validUntil: getLocalDate(request.expiresAt, timeZone),
    },
  });
  const flow = useFormFlow({
    form,
    async onSubmit(input, idempotencyKey) {
      await sendOffer({ input, idempotencyKey });
      showToast('success', `Offer sent to ${customerFirstName}`);
      navigateBack();
    },
  });

  return (
    <FormScreen title="Your offer" flow={flow} submitLabel="Send offer">
      <View className="gap-3 rounded-lg bg-page p-3">
        <RequestSummary request={request} />
        <UsualPriceLine request={request} />
      </View>
      <PriceField
        form={form}
        name="price"
        label="Price"
        currency={request.currency}
        hint="The total for the whole job."
      />
      <IntegerField
        form={form}
        name="durationDays"
        label="Estimated duration"
        suffix="days"
        hint="Enter 1 for a job that takes a day or less."
      />
      <TextField
        form={form}
        name="note"
        label="Note"
        isOptional
        multiline
        placeholder="What’s included, and when could you start?"
        characterLimit={OFFER_NOTE_LIMITS.max}
      />
      <DateTimeField
        form={form}
        name="validUntil"
        label="Valid until"
        mode="date"
        minDate={today}
        hint={`${customerFirstName} can accept until the end of this day.`}
      />
      <Notice icon="lock-closed" message="Other businesses never see your offer." />
    </FormScreen>
  );
}
