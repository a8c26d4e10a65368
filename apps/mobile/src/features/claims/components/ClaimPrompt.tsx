import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWriteGuard } from '@/auth';
import { hrefs } from '@/lib';
import { Icon, Illustration, Text, Touchable } from '@/ui';

import { useOwnClaim } from '../hooks';

const INVITATION = {
  title: 'Own this business?',
  message: 'Claim it for free to add photos and answer customers.',
};

const TEXTS_BY_STATUS = {
  pending: { title: 'We’re checking your claim', message: 'We’ll let you know once it’s decided.' },
  rejected: { title: 'We couldn’t confirm your claim', message: 'See why, and send it again.' },
  // An operator has undone the approval.
  approved: INVITATION,
};

/** Leads from the page of an unclaimed business to the claim form, or to the user's claim. */
export function ClaimPrompt({ businessId }: { businessId: string }): ReactNode {
  const guardWrite = useWriteGuard();
  const { data, isEnabled } = useOwnClaim(businessId);
  const claim = isEnabled ? data?.claim : null;
  const { title, message } = claim ? TEXTS_BY_STATUS[claim.status] : INVITATION;

  return (
    <Touchable
      onPress={() => guardWrite(() => router.navigate(hrefs.claim(businessId)))}
      containerClassName="mx-4"
      className="flex-row items-center gap-3 rounded-lg bg-primaryTint p-4"
    >
      <Illustration name={claim?.status === 'pending' ? 'clipboard' : 'store'} size={44} />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="meta" color="secondary">
          {message}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="primary" />
    </Touchable>
  );
}
