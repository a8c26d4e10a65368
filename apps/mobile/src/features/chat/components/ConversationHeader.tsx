import type { Conversation } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { useExternalApps } from '@/device';
import { formatReplyTime, hrefs, navigateBack } from '@/lib';
import { useIsSocketConnected } from '@/socket';
import { IconButton, Text, Touchable } from '@/ui';

import { getOwnBusiness, getPeerBusiness, getPeerName } from '../formatConversation';
import { ConversationMenu } from './ConversationMenu';
import { PeerAvatar } from './PeerAvatar';

function getSubtitle(conversation: Conversation): string | null {
  const ownBusiness = getOwnBusiness(conversation);
  if (ownBusiness) return `For ${ownBusiness.name}`;

  const { business, subjectType } = conversation;
  if (!business && subjectType !== 'business') return null;
  if (!business?.isAvailable) return 'Business no longer available';
  return business.medianReplySeconds === null ? null : formatReplyTime(business.medianReplySeconds);
}

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactNode {
  const { callPhone } = useExternalApps();
  const isOnline = useIsOnline();
  const isConnected = useIsSocketConnected();
  const subtitle = isOnline && !isConnected ? 'Connecting…' : getSubtitle(conversation);
  const business = getPeerBusiness(conversation);
  const phone = business?.phone;

  const identity = (
    <View className="min-h-11 flex-row items-center">
      <PeerAvatar conversation={conversation} size={40} />
      <View className="flex-1 pl-2.5">
        <Text role="heading" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {getPeerName(conversation)}
        </Text>
        {subtitle ? (
          <Text
            variant="meta"
            color="subtle"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="-mt-0.5"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );

  return (
    <View className="min-h-14 flex-row items-center border-b border-divider pl-1 pr-2">
      <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
      {business?.isAvailable ? (
        <Touchable
          onPress={() => router.navigate(hrefs.business(business.id))}
          containerClassName="flex-1"
        >
          {identity}
        </Touchable>
      ) : (
        <View className="flex-1">{identity}</View>
      )}
      {phone ? (
        <IconButton icon="call-outline" label="Call" onPress={() => callPhone(phone)} />
      ) : null}
      <ConversationMenu conversation={conversation} />
    </View>
  );
}
