import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useCurrentCity } from '@/features/cities';
import { ClaimSuggestions, useUnclaimedMatches } from '@/features/claims';
import { usePushPrompt } from '@/features/notifications';
import { hrefs, showToast } from '@/lib';
import { FormScreen, SignInGate, useFormFlow, type FormStep } from '@/ui';

import {
  convertToInput,
  createEmptyValues,
  useBusinessForm,
  type BusinessForm,
  type BusinessFormValues,
} from '../businessForm';
import { BasicFields, ContactFields, ImageFields, LocationFields } from '../components/FieldGroups';
import { PreviewStep } from '../components/PreviewStep';
import { useCreateBusiness } from '../hooks';

interface RegistrationStep extends FormStep<BusinessFormValues> {
  Content: ComponentType<{ form: BusinessForm }>;
}

function BasicsStep({ form }: { form: BusinessForm }): ReactNode {
  const [cityId, name] = useWatch({ control: form.control, name: ['cityId', 'name'] });
  const matches = useUnclaimedMatches(cityId, name);
  return <BasicFields form={form} nameSuggestions={<ClaimSuggestions businesses={matches} />} />;
}

const STEPS: RegistrationStep[] = [
  {
    title: 'Tell us about your business',
    description: 'Listing is free, and takes about two minutes.',
    fields: ['name', 'categoryId', 'description'],
    Content: BasicsStep,
  },
  {
    title: 'Where are you based?',
    fields: ['travelsToCustomers', 'cityId', 'address', 'pin'],
    Content: LocationFields,
  },
  {
    title: 'How can people reach you?',
    fields: ['phone', 'website', 'hours'],
    Content: ContactFields,
  },
  {
    title: 'Show what you do',
    description: 'You can also add these later.',
    fields: ['logoUrl', 'photoUrls'],
    Content: ImageFields,
  },
  {
    title: 'Ready to publish?',
    description: 'Your page goes live right away, and you can edit it anytime.',
    fields: [],
    Content: PreviewStep,
  },
];

function RegistrationForm(): ReactNode {
  const form = useBusinessForm(createEmptyValues(useCurrentCity().id));
  const createBusiness = useCreateBusiness();
  const promptForPush = usePushPrompt();
  const flow = useFormFlow({
    form,
    steps: STEPS,
    async onSubmit(values, idempotencyKey) {
      const input = convertToInput(values);
      const business = await createBusiness.mutateAsync({ input, idempotencyKey });
      showToast('success', 'Your business is live');
      router.replace(hrefs.business(business.id));
      promptForPush('Hear about new quote requests and messages right away, and answer first.');
    },
  });
  const step = STEPS[flow.stepIndex];

  return (
    <FormScreen title="Register business" flow={flow} submitLabel="Publish">
      {step ? <step.Content form={form} /> : null}
    </FormScreen>
  );
}

export function NewBusinessScreen(): ReactNode {
  return (
    <SignInGate>
      <RegistrationForm />
    </SignInGate>
  );
}
