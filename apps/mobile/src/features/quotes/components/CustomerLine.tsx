import type { InboxRequest } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTimeAgo } from '@/lib';
import { Avatar, Badge, Text } from '@/ui';

import { getInboxBadge } from '../formatQuotes';

/** Who asked, when, and where the request stands for the business. */
export function CustomerLine({ request, now }: { request: InboxRequest; now: Date }): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar user={{ displayName: request.customerFirstName, avatarUrl: null }} size={36} />
      <View className="flex-1">
        <Text variant="detail" weight="semibold" numberOfLines={1}>
          {request.customerFirstName}
        </Text>
        <Text variant="caption" color="subtle">
          {formatTimeAgo(request.createdAt, now)}
        </Text>
      </View>
      <Badge {...getInboxBadge(request, now)} className="max-w-[55%]" />
    </View>
  );
}
