import { zodResolver } from '@hookform/resolvers/zod';
import {
  createPublishableListingSchema,
  listingFieldsSchema,
  type Listing,
  type ListingFields,
} from '@townlane/contract';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, type FieldPath, type Resolver } from 'react-hook-form';

import { useDeviceServices } from '@/device';
import { hrefs, navigateBack, showToast } from '@/lib';
import { useFormFlow, type FormFlow } from '@/ui';

import { useSaveListing } from '../mutationHooks';
import { STEPS } from './steps';
import { readStoredInput, writeStoredInput } from './storedInput';
import { createFormValues, normalizeFormValues, type ListingFormProps } from './values';

export interface ListingFormOptions {
  initialFields: ListingFields;
  /** The listing to edit. */
  existing?: Listing;
}

interface ListingFormState extends ListingFormProps {
  flow: FormFlow;
  /** A published listing is edited on one page; a new one or a draft, in steps. */
  isPublished: boolean;
  /** True when the form opened with input from before a restart. */
  isRestored: boolean;
  saveDraft: () => void;
  clearStoredInput: () => void;
}

const resolvePublishable: Resolver<ListingFields> = (values, context, options) =>
  zodResolver(createPublishableListingSchema(values.kind, new Date()))(values, context, options);

export function useListingForm({ initialFields, existing }: ListingFormOptions): ListingFormState {
  const { storage, generateUuid } = useDeviceServices();
  const saveMutation = useSaveListing(existing);
  const storageKey = `listingForm:${existing?.id ?? initialFields.businessId ?? 'new'}`;
  const [storedInput] = useState(() => readStoredInput(storage.drafts, storageKey));
  const [idempotencyKey] = useState(() => storedInput?.idempotencyKey ?? generateUuid());
  const [isPublished] = useState(existing !== undefined && existing.lifecycle !== 'draft');
  const [isFinished, setIsFinished] = useState(false);
  const isRestored = storedInput !== null && !isFinished;

  const form = useForm<ListingFields, unknown, ListingFields>({
    resolver: resolvePublishable,
    defaultValues: storedInput?.values ?? createFormValues(initialFields),
  });
  const flow = useFormFlow({
    form,
    steps: isPublished ? undefined : STEPS,
    onSubmit: (values) => saveListing(values, 'active'),
  });

  useEffect(() => {
    if (isFinished) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        writeStoredInput(storage.drafts, storageKey, { values, idempotencyKey }),
    });
  }, [form, idempotencyKey, isFinished, storage, storageKey]);

  function clearStoredInput(): void {
    storage.drafts.removeItem(storageKey);
    setIsFinished(true);
  }

  async function saveListing(values: ListingFields, status: 'draft' | 'active'): Promise<void> {
    const input = { ...normalizeFormValues(values), status };
    const listing = await saveMutation.mutateAsync({ input, idempotencyKey });
    clearStoredInput();

    if (status === 'draft') showToast('success', 'Draft saved in My listings');
    else showToast('success', isPublished ? 'Changes saved' : 'Your listing is live');
    if (isPublished || status === 'draft') navigateBack();
    // A draft's form may have opened from the listing's own screen.
    else if (existing) router.dismissTo(hrefs.listing(listing.id));
    else router.replace(hrefs.listing(listing.id));
  }

  /** A draft may be incomplete, but what it holds must be valid. */
  function saveDraft(): void {
    const result = listingFieldsSchema.safeParse(normalizeFormValues(form.getValues()));
    if (result.success) {
      void flow.runSubmission(() => saveListing(result.data, 'draft'));
      return;
    }
    form.clearErrors();
    for (const { path, message } of result.error.issues)
      form.setError(path.join('.') as FieldPath<ListingFields>, { message });
    flow.revealErrors();
  }

  const hasUnsavedChanges = flow.hasUnsavedChanges || (isRestored && !flow.isSubmitting);
  return {
    form,
    flow: { ...flow, hasUnsavedChanges },
    isPublished,
    isRestored,
    saveDraft,
    clearStoredInput,
  };
}
