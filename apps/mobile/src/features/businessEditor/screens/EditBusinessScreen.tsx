import type { Business } from '@townlane/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useDataOwnerId, useWriteGuard } from '@/auth';
import { hrefs, navigateBack, showToast } from '@/lib';
import {
  Button,
  FormScreen,
  RefusalScreen,
  ScreenQueryBoundary,
  SectionHeader,
  SignInGate,
  useConfirmation,
  useFormFlow,
} from '@/ui';

import { convertToFormValues, convertToInput, useBusinessForm } from '../businessForm';
import { BasicFields, ContactFields, ImageFields, LocationFields } from '../components/FieldGroups';
import { useDeleteBusiness, useEditableBusiness, useUpdateBusiness } from '../hooks';

const SECTION_CLASS_NAME = '-mb-2 border-t border-divider pt-4';

/** One page rather than steps, so that a small change can be saved at once. */
function EditForm({ business }: { business: Business }): ReactNode {
  const form = useBusinessForm(convertToFormValues(business));
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const updateBusiness = useUpdateBusiness(business.id);
  const deleteBusiness = useDeleteBusiness(business.id);
  const flow = useFormFlow({
    form,
    async onSubmit(values) {
      await updateBusiness.mutateAsync(convertToInput(values));
      showToast('success', 'Changes saved');
      navigateBack();
    },
  });

  async function deleteAndLeave(): Promise<void> {
    await deleteBusiness.mutateAsync();
    showToast('success', 'Business deleted');
    router.dismissTo(hrefs.profile);
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: `Delete ${business.name}?`,
      message:
        'Its page, reviews, listings, promotions and open offers will disappear. Customers keep their chats. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => flow.runSubmission(deleteAndLeave),
    });
  }

  return (
    <FormScreen title="Edit business" flow={flow} submitLabel="Save changes">
      <BasicFields form={form} />
      <SectionHeader title="Logo and photos" className={SECTION_CLASS_NAME} />
      <ImageFields form={form} />
      <SectionHeader title="Contact and hours" className={SECTION_CLASS_NAME} />
      <ContactFields form={form} />
      <SectionHeader title="Location" className={SECTION_CLASS_NAME} />
      <LocationFields form={form} />
      <Button
        variant="destructiveText"
        icon="trash-outline"
        label="Delete business"
        onPress={() => guardWrite(confirmDeletion)}
      />
    </FormScreen>
  );
}

function BusinessLoader(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditableBusiness(id);
  const userId = useDataOwnerId();

  if (query.data && query.data.ownerId !== userId) {
    return (
      <RefusalScreen
        illustration="lock"
        title="This isn’t your business"
        message="Only its owner can make changes."
      />
    );
  }
  return (
    <ScreenQueryBoundary query={query} layout="form">
      {(business) => <EditForm business={business} />}
    </ScreenQueryBoundary>
  );
}

export function EditBusinessScreen(): ReactNode {
  return (
    <SignInGate>
      <BusinessLoader />
    </SignInGate>
  );
}
