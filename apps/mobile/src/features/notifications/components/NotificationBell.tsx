import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { hrefs } from '@/lib';
import { IconButton } from '@/ui';

import { useUnreadNotificationCount } from '../hooks';

export function NotificationBell({ className }: { className?: string }): ReactNode {
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      variant="translucent"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => router.navigate(hrefs.notifications)}
      className={className}
    />
  );
}
