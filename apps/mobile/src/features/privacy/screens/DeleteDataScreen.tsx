import { DELETION_EFFECTS, type DeletionRequest } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCurrentUser, useWriteGuard } from '@/auth';
import { formatTimestamp, navigateBack } from '@/lib';
import {
  Button,
  EmptyState,
  Footer,
  FormError,
  Header,
  Illustration,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SignInGate,
  Text,
  useConfirmation,
} from '@/ui';

import { ExportDataRow } from '../components/ExportDataRow';
import { useRequestDeletion } from '../hooks';

function DeletionReceipt({ purgeAt }: DeletionRequest): ReactNode {
  return (
    <Screen header={<Header variant="modal" />}>
      <ScrollContent>
        <EmptyState
          illustration="wavingHand"
          title="Your account is being deleted"
          message={`Your posts are hidden, and we’ll erase your data by ${formatTimestamp(purgeAt, 'fullDate')}. Changed your mind? Just sign in again.`}
          action={{ label: 'Done', onPress: navigateBack }}
        />
      </ScrollContent>
    </Screen>
  );
}

function DeletionExplanation(): ReactNode {
  const email = useCurrentUser()?.email;
  return (
    <ScrollContent>
      <View className="flex-row items-center gap-4">
        <View className="size-16 items-center justify-center rounded-lg bg-errorTint">
          <Illustration name="wastebasket" size={42} />
        </View>
        <Text variant="label" color="secondary" className="flex-1">
          This deletes the account of{' '}
          <Text weight="semibold" color="main">
            {email}
          </Text>{' '}
          and everything in it.
        </Text>
      </View>
      <RowGroup title="What happens">
        <Row icon="eye-off-outline" {...DELETION_EFFECTS.immediate} />
        <Row icon="trash-outline" {...DELETION_EFFECTS.purge} />
        <Row icon="arrow-undo-outline" {...DELETION_EFFECTS.cancellation} />
      </RowGroup>
      <RowGroup title="Before you go">
        <ExportDataRow description="Keep a copy of what you posted and sent." />
      </RowGroup>
    </ScrollContent>
  );
}

export function DeleteDataScreen(): ReactNode {
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const deletion = useRequestDeletion();
  if (deletion.data) return <DeletionReceipt {...deletion.data} />;

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete your account?',
      message: 'Everything you’ve posted is hidden right away, and you’re signed out.',
      confirmLabel: 'Yes, delete it',
      cancelLabel: 'Keep my account',
      isDestructive: true,
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <SignInGate>
      <Screen header={<Header title="Delete my data" />}>
        <DeletionExplanation />
        <FormError error={deletion.error} className="mx-4 my-3" />
        <Footer>
          <Button
            label="Delete my account"
            variant="destructive"
            isLoading={deletion.isPending}
            onPress={() => guardWrite(confirmDeletion)}
            className="flex-1"
          />
        </Footer>
      </Screen>
    </SignInGate>
  );
}
