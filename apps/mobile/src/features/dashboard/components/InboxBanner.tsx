import type { InboxSummary } from '@townlane/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCappedCount, formatTimeAgo, hrefs, useCurrentTime } from '@/lib';
import { Icon, Text, Touchable } from '@/ui';

interface InboxBannerProps {
  businessId: string;
  /** Undefined until it has loaded. */
  inbox: InboxSummary | undefined;
}

export function InboxBanner({ businessId, inbox }: InboxBannerProps): ReactNode {
  const now = useCurrentTime();
  const newRequestCount = inbox?.newRequestCount ?? 0;
  const hasNewRequests = newRequestCount > 0;
  const iconColor = hasNewRequests ? 'onPrimary' : 'primary';

  return (
    <Touchable
      onPress={() => router.navigate(hrefs.inbox(businessId))}
      className={`flex-row items-center gap-3 rounded-lg px-4 py-3.5 ${hasNewRequests ? 'bg-primary' : 'bg-primaryTint'}`}
    >
      <Icon
        name={hasNewRequests ? 'file-tray-full' : 'file-tray-outline'}
        size={24}
        color={iconColor}
      />
      <View className="flex-1">
        <Text weight="semibold" color={hasNewRequests ? 'onPrimary' : 'main'}>
          {hasNewRequests
            ? formatCappedCount(newRequestCount, 'new quote request')
            : 'Quote requests'}
        </Text>
        <Text variant="meta" color={hasNewRequests ? 'onPrimary' : 'secondary'}>
          {hasNewRequests && inbox?.latestRequestAt
            ? `The latest came in ${formatTimeAgo(inbox.latestRequestAt, now)}`
            : 'Jobs in your category and the offers you sent'}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={iconColor} />
    </Touchable>
  );
}
