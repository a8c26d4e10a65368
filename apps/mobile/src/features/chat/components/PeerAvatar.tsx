import type { Conversation } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Cover, getIllustrationName, Icon } from '@/ui';

import { getPeerBusiness } from '../formatConversation';

export function PeerAvatar({
  conversation,
  size,
}: {
  conversation: Conversation;
  size: number;
}): ReactNode {
  const business = getPeerBusiness(conversation);
  if (!business && conversation.peer) return <Avatar user={conversation.peer} size={size} />;

  return (
    <View
      className="items-center justify-center rounded-full bg-field"
      style={{ width: size, height: size }}
    >
      {business ? (
        <Cover
          url={business.imageUrl}
          illustration={getIllustrationName(business.categoryIcon)}
          gradientKey={business.id}
          className="size-full rounded-full"
        />
      ) : (
        <Icon name="person" size={size / 2} color="subtle" />
      )}
    </View>
  );
}
