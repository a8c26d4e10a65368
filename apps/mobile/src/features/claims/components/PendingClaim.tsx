import type { Business, Claim } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWriteGuard } from '@/auth';
import { formatTimeAgo, navigateBack } from '@/lib';
import {
  Button,
  Card,
  Footer,
  Header,
  IconCircle,
  Illustration,
  Row,
  Screen,
  ScrollContent,
  Text,
  useConfirmation,
} from '@/ui';

import { useWithdrawClaim } from '../hooks';

export function PendingClaim({ business, claim }: { business: Business; claim: Claim }): ReactNode {
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const withdrawal = useWithdrawClaim();

  function confirmWithdrawal(): void {
    requestConfirmation({
      title: 'Withdraw your claim?',
      message: 'We’ll stop checking it. You can send a new one later.',
      confirmLabel: 'Withdraw claim',
      isDestructive: true,
      onConfirm: () => withdrawal.mutate(claim.id, { onSuccess: () => navigateBack() }),
    });
  }

  return (
    <Screen header={<Header variant="modal" title="Your claim" />}>
      <ScrollContent>
        <View className="items-center gap-2 py-2">
          <Illustration name="clipboard" size={88} />
          <Text role="heading" variant="title">
            Claim sent
          </Text>
          <Text color="secondary" className="text-center">
            We’ll let you know as soon as we’ve checked that you run {business.name}.
          </Text>
        </View>
        <Card className="py-1.5">
          <Row
            leading={<IconCircle icon="checkmark" tone="success" />}
            label="We have your details"
            description={`Sent ${formatTimeAgo(claim.createdAt)}`}
          />
          <Row
            leading={<IconCircle icon="call-outline" tone="primary" />}
            label="A moderator checks them"
            description={`They may call ${claim.formattedPhone}`}
          />
          <Row
            leading={<IconCircle icon="storefront-outline" tone="neutral" />}
            label="The page becomes yours"
            description="Edit it, reply to reviews, and get messages and quote requests"
          />
        </Card>
      </ScrollContent>
      <Footer>
        <Button
          label="Withdraw"
          variant="secondary"
          isLoading={withdrawal.isPending}
          onPress={() => guardWrite(confirmWithdrawal)}
        />
        <Button label="Done" onPress={navigateBack} className="flex-1" />
      </Footer>
    </Screen>
  );
}
