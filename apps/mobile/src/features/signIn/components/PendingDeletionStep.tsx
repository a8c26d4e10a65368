import { getPurgeTime, type User } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCancelDeletion } from '@/features/privacy';
import { formatTimestamp, navigateBack } from '@/lib';
import { Button, Footer, FormError, Header, Notice, Screen, ScrollContent } from '@/ui';

import { StepIntro } from './StepIntro';

interface PendingDeletionStepProps {
  token: string;
  deletionRequestedAt: string;
  onCancelled: (user: User) => void;
}

export function PendingDeletionStep({
  token,
  deletionRequestedAt,
  onCancelled,
}: PendingDeletionStepProps): ReactNode {
  const cancellation = useCancelDeletion();
  const purgeDate = formatTimestamp(getPurgeTime(deletionRequestedAt), 'fullDate');
  return (
    <Screen background="card" header={<Header variant="modal" />}>
      <ScrollContent>
        <StepIntro
          illustration="hourglass"
          title="Keep your account?"
          message={`You asked us to delete this account. We’ll erase it for good by ${purgeDate}.`}
        />
        <Notice message="If you keep it, your businesses, listings and reviews come back. Quote requests and offers that closed stay closed." />
        <FormError error={cancellation.error} />
      </ScrollContent>
      <Footer>
        <View className="flex-1 gap-3">
          <Button
            label="Keep my account"
            isLoading={cancellation.isPending}
            onPress={() => cancellation.mutate(token, { onSuccess: onCancelled })}
          />
          <Button
            label="Continue with deletion"
            variant="secondary"
            isDisabled={cancellation.isPending}
            onPress={navigateBack}
          />
        </View>
      </Footer>
    </Screen>
  );
}
