import { findWithdrawRefusal, type Offer, type InboxRequest } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWriteGuard } from '@/auth';
import { formatCount, formatDate, formatPrice, formatTimeAgo } from '@/lib';
import { Button, Card, HiddenNotice, Text, useConfirmation } from '@/ui';

import { useWithdrawOffer } from '../mutationHooks';

function Term({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="grow">
      <Text variant="heading" weight="bold">
        {value}
      </Text>
      <Text variant="meta" color="subtle">
        {label}
      </Text>
    </View>
  );
}

interface OwnOfferCardProps {
  request: InboxRequest;
  offer: Offer;
  now: Date;
}

export function OwnOfferCard({ request, offer, now }: OwnOfferCardProps): ReactNode {
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const { mutate: withdrawOffer, isPending } = useWithdrawOffer();

  function confirmWithdrawal(): void {
    requestConfirmation({
      title: 'Withdraw your offer?',
      message: `${request.customerFirstName} will no longer see it. You can send a new one while the request is open.`,
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep offer',
      isDestructive: true,
      onConfirm: () => withdrawOffer(offer.id),
    });
  }

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Text role="heading" weight="semibold" className="flex-1">
          Your offer
        </Text>
        <Text variant="meta" color="subtle">
          Sent {formatTimeAgo(offer.createdAt, now)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Term label="Price" value={formatPrice(offer.price, offer.currency)} />
        <Term label="Duration" value={formatCount(offer.durationDays, 'day')} />
        <Term label="Valid until" value={formatDate(offer.validUntil)} />
      </View>
      {offer.note ? (
        <Text variant="label" color="secondary">
          {offer.note}
        </Text>
      ) : null}
      <HiddenNotice reason={request.noteHiddenReason} />
      {findWithdrawRefusal(request, offer, now) ? null : (
        <View className="-mb-4 border-t border-divider">
          <Button
            variant="destructiveText"
            label="Withdraw offer"
            isLoading={isPending}
            onPress={() => guardWrite(confirmWithdrawal)}
          />
        </View>
      )}
    </Card>
  );
}
