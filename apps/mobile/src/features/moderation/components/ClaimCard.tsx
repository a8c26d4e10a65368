import type { QueuedClaim } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWriteGuard } from '@/auth';
import { useExternalApps } from '@/device';
import { BusinessFact, BusinessSummary } from '@/features/businesses';
import { formatCappedCount, formatTimeAgo, formatTimestamp, hrefs, useDisclosure } from '@/lib';
import { Avatar, Button, Card, Notice, Touchable, useConfirmation } from '@/ui';

import { approveClaim } from '../api';
import { useModerationMutation } from '../hooks';
import { CardHeading } from './CardHeading';
import { SanctionSheet } from './SanctionSheet';
import { FullSnapshot } from './Snapshot';

interface ClaimProps {
  claim: QueuedClaim;
}

function PhoneFacts({ claim }: ClaimProps): ReactNode {
  const { callPhone } = useExternalApps();
  const { phone: listedPhone, formattedPhone: formattedListedPhone } = claim.business;
  return (
    <View>
      {listedPhone ? (
        <BusinessFact
          icon="storefront-outline"
          text={`Listed: ${formattedListedPhone}`}
          onPress={() => callPhone(listedPhone)}
        />
      ) : null}
      <BusinessFact
        icon="call-outline"
        text={`Claimant: ${claim.formattedPhone}`}
        onPress={() => callPhone(claim.phone)}
      />
    </View>
  );
}

function ClaimButtons({ claim }: ClaimProps): ReactNode {
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const sheet = useDisclosure();
  const approval = useModerationMutation(approveClaim, 'Claim approved');

  function confirmApproval(): void {
    requestConfirmation({
      title: `Make ${claim.claimant.displayName} the owner?`,
      message: `They’ll manage ${claim.business.name}, which gets a verified mark. Any other claim to it is rejected.`,
      confirmLabel: 'Approve claim',
      onConfirm: () => approval.mutate(claim.id),
    });
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label="Reject"
        variant="secondary"
        size="small"
        onPress={() => guardWrite(sheet.onOpen)}
        className="flex-1"
      />
      <Button
        label="Approve"
        size="small"
        isLoading={approval.isPending}
        onPress={() => guardWrite(confirmApproval)}
        className="flex-1"
      />
      <SanctionSheet {...sheet} type="rejectClaim" id={claim.id} />
    </View>
  );
}

export function ClaimCard({ claim }: ClaimProps): ReactNode {
  const { business, claimant, competingClaimCount } = claim;
  return (
    <Card className="gap-3 p-4">
      <Touchable
        role="link"
        onPress={() => router.navigate(hrefs.business(business.id))}
        className="border-b border-divider pb-3"
      >
        <BusinessSummary business={business} />
      </Touchable>
      <CardHeading
        leading={<Avatar user={claimant} />}
        title={claimant.displayName}
        subtitle={`Sent ${formatTimeAgo(claim.createdAt)} · joined ${formatTimestamp(claim.claimantJoinedAt, 'monthYear')}`}
      />
      <FullSnapshot
        snapshot={{ title: null, text: claim.proof, facts: [], imageUrls: claim.photoUrls }}
      />
      <PhoneFacts claim={claim} />
      {competingClaimCount > 0 ? (
        <Notice
          tone="warning"
          icon="people"
          message={`This business has ${formatCappedCount(competingClaimCount, 'other claim')}.`}
        />
      ) : null}
      <ClaimButtons claim={claim} />
    </Card>
  );
}
