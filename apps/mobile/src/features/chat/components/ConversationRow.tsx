import type { Conversation } from '@townlane/contract';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { hrefs } from '@/lib';
import { useRuntime } from '@/runtime';
import { useHasLargeText } from '@/theme';
import { Badge, CountBadge, Cover, Text, TouchableCard } from '@/ui';

import { chatKeys } from '../api';
import { describeSubject } from '../describeSubject';
import { formatActivityTime, getOwnBusiness, getPeerName } from '../formatConversation';
import { ConversationPreview } from './ConversationPreview';
import { PeerAvatar } from './PeerAvatar';

interface ConversationRowProps {
  conversation: Conversation;
  now: Date;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  now,
}: ConversationRowProps): ReactNode {
  const { queryClient } = useRuntime();
  const hasLargeText = useHasLargeText();
  const { id, unreadCount, lastActivityAt } = conversation;
  const subject = describeSubject(conversation, now);
  const ownBusiness = getOwnBusiness(conversation);
  const isUnread = unreadCount > 0;

  function showConversation(): void {
    // Not `initialData`, which the cache reset on sign-out would restore.
    queryClient.setQueryData(chatKeys.conversation(id), conversation);
    router.navigate(hrefs.conversation(id));
  }

  return (
    <TouchableCard onPress={showConversation} className="flex-row items-center gap-3 p-3 pr-4">
      <View>
        <PeerAvatar conversation={conversation} size={52} />
        {subject ? (
          <View className="absolute -bottom-2 -right-1.5 rounded-sm bg-card p-0.5">
            <Cover
              url={subject.imageUrl}
              illustration={subject.illustration}
              gradientKey={subject.id}
              className="size-[22px] rounded-[8px]"
            />
          </View>
        ) : null}
      </View>
      <View className="flex-1">
        <View
          className={hasLargeText ? 'items-start' : 'flex-row items-center justify-between gap-2'}
        >
          <Text
            weight={isUnread ? 'bold' : 'semibold'}
            numberOfLines={hasLargeText ? 2 : 1}
            className="shrink"
          >
            {getPeerName(conversation)}
          </Text>
          <Text
            variant="caption"
            weight={isUnread ? 'semibold' : 'regular'}
            color={isUnread ? 'highlight' : 'subtle'}
            maxFontSizeMultiplier={1.3}
          >
            {formatActivityTime(lastActivityAt, now)}
          </Text>
        </View>
        {subject ? (
          <Text variant="meta" color="subtle" numberOfLines={1}>
            {subject.title}
          </Text>
        ) : null}
        <View className="mt-0.5 flex-row items-center gap-2">
          <ConversationPreview conversation={conversation} />
          {isUnread ? (
            <View role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} />
            </View>
          ) : null}
        </View>
        {ownBusiness ? (
          <Badge label={ownBusiness.name} tone="primary" icon="storefront" className="mt-1.5" />
        ) : null}
      </View>
    </TouchableCard>
  );
});
