import { zodResolver } from '@hookform/resolvers/zod';
import {
  DESCRIPTION_LIMITS,
  TITLE_LIMITS,
  VENUE_NAME_LIMITS,
  type CityEvent,
} from '@townlane/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AddressPinFields } from '@/features/geocoding';
import { addPeriodRules, PeriodFields } from '@/features/promotions';
import { navigateBack, showToast } from '@/lib';
import { FormScreen, PhotoField, TextField, useFormFlow, type FormStep } from '@/ui';

import { eventFormSchema, type EventFormValues } from '../eventFormValues';
import { useSaveEvent } from '../hooks';

const STEPS: FormStep<EventFormValues>[] = [
  {
    title: 'What’s happening?',
    fields: ['imageUrl', 'title', 'description', 'startsAt', 'endsAt'],
  },
  { title: 'Where is it?', fields: ['venueName', 'address', 'pin'] },
];

interface EventFormProps {
  /** The id of the event to edit. */
  eventId?: string;
  businessId: string | null;
  city: Pick<CityEvent, 'cityId' | 'cityName' | 'timeZone'>;
  defaultValues: EventFormValues;
}

export function EventForm({ eventId, businessId, city, defaultValues }: EventFormProps): ReactNode {
  const { cityId, cityName, timeZone } = city;
  const { mutateAsync: saveEvent } = useSaveEvent(eventId);
  const form = useForm({
    resolver: zodResolver(addPeriodRules(eventFormSchema, { isNew: !eventId })),
    defaultValues,
  });
  const flow = useFormFlow({
    form,
    steps: STEPS,
    async onSubmit({ pin, ...fields }, idempotencyKey) {
      const input = { ...fields, businessId, cityId, lat: pin?.lat, lng: pin?.lng };
      await saveEvent({ input, idempotencyKey });
      showToast('success', eventId ? 'Event updated' : 'Event published');
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={eventId ? 'Edit event' : 'New event'}
      flow={flow}
      submitLabel={eventId ? 'Save changes' : 'Publish event'}
    >
      {flow.stepIndex === 0 ? (
        <>
          <TextField
            form={form}
            name="title"
            label="Title"
            placeholder="A class, a tasting, a launch party"
            characterLimit={TITLE_LIMITS.max}
          />
          <PeriodFields form={form} cityName={cityName} timeZone={timeZone} />
          <TextField
            form={form}
            name="description"
            label="Description"
            placeholder="What to expect, what it costs and what to bring"
            isOptional
            multiline
            characterLimit={DESCRIPTION_LIMITS.max}
          />
          <PhotoField
            form={form}
            name="imageUrl"
            label="Image"
            isOptional
            sizeClassName="h-36 w-48"
          />
        </>
      ) : null}
      {flow.stepIndex === 1 ? (
        <>
          <TextField
            form={form}
            name="venueName"
            label="Venue"
            characterLimit={VENUE_NAME_LIMITS.max}
          />
          <AddressPinFields
            form={form}
            name="address"
            pinName="pin"
            label="Address"
            cityId={cityId}
          />
        </>
      ) : null}
    </FormScreen>
  );
}
