import { zodResolver } from '@hookform/resolvers/zod';
import {
  addDaysToDate,
  CAMPAIGN_BADGE_LIMITS,
  campaignFieldsSchema,
  DESCRIPTION_LIMITS,
  getLocalDate,
  mediaUrlSchema,
  parseLocalDateTime,
  TITLE_LIMITS,
  type Business,
  type Campaign,
} from '@townlane/contract';
import { startOfHour } from 'date-fns/startOfHour';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { addPeriodRules, PeriodFields } from '@/features/promotions';
import { navigateBack, showToast } from '@/lib';
import { FormScreen, PhotoField, TextField, useFormFlow } from '@/ui';

import { useSaveCampaign } from '../hooks';

const DEFAULT_DURATION_DAYS = 7;

const campaignFormSchema = campaignFieldsSchema.extend({
  imageUrl: z.string().nullable().pipe(mediaUrlSchema),
});

function createEmptyValues(timeZone: string): z.input<typeof campaignFormSchema> {
  const now = new Date();
  const lastDate = addDaysToDate(getLocalDate(now, timeZone), DEFAULT_DURATION_DAYS);
  return {
    title: '',
    body: '',
    badge: '',
    imageUrl: null,
    startsAt: startOfHour(now).toISOString(),
    endsAt: parseLocalDateTime(lastDate, '23:59', timeZone).toISOString(),
  };
}

interface CampaignFormProps {
  business: Business;
  /** The campaign to edit. */
  campaign?: Campaign;
}

export function CampaignForm({ business, campaign }: CampaignFormProps): ReactNode {
  const { mutateAsync: saveCampaign } = useSaveCampaign(campaign?.id);
  const form = useForm({
    resolver: zodResolver(addPeriodRules(campaignFormSchema, { isNew: !campaign })),
    defaultValues: campaign
      ? campaignFieldsSchema.parse(campaign)
      : createEmptyValues(business.timeZone),
  });
  const flow = useFormFlow({
    form,
    async onSubmit(fields, idempotencyKey) {
      await saveCampaign({ input: { ...fields, businessId: business.id }, idempotencyKey });
      showToast('success', campaign ? 'Campaign updated' : 'Campaign created');
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={campaign ? 'Edit campaign' : 'New campaign'}
      flow={flow}
      submitLabel={campaign ? 'Save changes' : 'Publish campaign'}
    >
      <PhotoField form={form} name="imageUrl" label="Image" sizeClassName="h-36 w-64" />
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="What’s the offer?"
        characterLimit={TITLE_LIMITS.max}
      />
      <TextField
        form={form}
        name="badge"
        label="Badge"
        hint="A few words over the image, like “20% off”."
        isOptional
        characterLimit={CAMPAIGN_BADGE_LIMITS.max}
      />
      <PeriodFields form={form} cityName={business.cityName} timeZone={business.timeZone} />
      <TextField
        form={form}
        name="body"
        label="Details"
        placeholder="What’s included, and how do people claim it?"
        isOptional
        multiline
        characterLimit={DESCRIPTION_LIMITS.max}
      />
    </FormScreen>
  );
}
