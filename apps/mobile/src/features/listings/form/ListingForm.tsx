import { useState, type ReactNode } from 'react';

import { useIsOnline } from '@/api';
import { Button, FormScreen, Notice, useConfirmation, type FormFlow } from '@/ui';

import { AttributeFields } from './AttributeFields';
import { DealFields } from './DealFields';
import { DescriptionFields } from './DescriptionFields';
import { KindField } from './KindField';
import { LocationFields } from './LocationFields';
import { PreviewStep } from './PreviewStep';
import { PriceFields } from './PriceFields';
import { STEP_INDEXES } from './steps';
import { useListingForm, type ListingFormOptions } from './useListingForm';
import type { ListingFormProps } from './values';

function StepFields({ form, flow }: ListingFormProps & { flow: FormFlow }): ReactNode {
  switch (flow.stepIndex) {
    case STEP_INDEXES.kind:
      return (
        <>
          <KindField form={form} />
          <DealFields form={form} />
        </>
      );
    case STEP_INDEXES.description:
      return <DescriptionFields form={form} />;
    case STEP_INDEXES.location:
      return <LocationFields form={form} />;
    case STEP_INDEXES.details:
      return (
        <>
          <PriceFields form={form} />
          <AttributeFields form={form} />
        </>
      );
    default:
      return <PreviewStep form={form} onEditStep={flow.goToStep} />;
  }
}

function EditFields({ form }: ListingFormProps): ReactNode {
  return (
    <>
      <DescriptionFields form={form} />
      <DealFields form={form} />
      <PriceFields form={form} />
      <AttributeFields form={form} />
      <LocationFields form={form} />
    </>
  );
}

function ListingFormContent({
  onRestart,
  ...options
}: ListingFormOptions & { onRestart: () => void }): ReactNode {
  const { form, flow, isPublished, isRestored, saveDraft, clearStoredInput } =
    useListingForm(options);
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();

  function confirmRestart(): void {
    requestConfirmation({
      title: 'Start over?',
      message: 'What you entered earlier won’t be saved.',
      confirmLabel: 'Discard and start over',
      isDestructive: true,
      onConfirm() {
        clearStoredInput();
        onRestart();
      },
    });
  }

  return (
    <FormScreen
      title={isPublished ? 'Edit listing' : 'New listing'}
      flow={flow}
      submitLabel={isPublished ? 'Save changes' : 'Publish'}
      onDiscard={clearStoredInput}
      headerAction={
        isPublished ? null : (
          <Button
            variant="text"
            size="small"
            label="Save draft"
            isDisabled={!isOnline || flow.isSubmitting}
            onPress={saveDraft}
          />
        )
      }
    >
      {isRestored && flow.stepIndex === 0 ? (
        <Notice icon="time-outline" message="We kept what you entered last time.">
          <Button
            variant="text"
            size="small"
            label="Start over"
            onPress={confirmRestart}
            className="-my-2 -ml-4 self-start"
          />
        </Notice>
      ) : null}
      {isPublished ? <EditFields form={form} /> : <StepFields form={form} flow={flow} />}
    </FormScreen>
  );
}

export function ListingForm(options: ListingFormOptions): ReactNode {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <ListingFormContent
      key={restartCount}
      {...options}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
}
