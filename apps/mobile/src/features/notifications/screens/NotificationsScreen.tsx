import type { UserNotification } from '@townlane/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getPagedItems } from '@/api';
import { useWriteGuard } from '@/auth';
import { hrefs, useCurrentTime } from '@/lib';
import {
  EmptyState,
  Header,
  IconButton,
  PagedList,
  RowsSkeleton,
  Screen,
  SignInGate,
  Text,
} from '@/ui';

import { NotificationRow } from '../components/NotificationRow';
import {
  useMarkAllRead,
  useNotifications,
  useOpenNotification,
  useUnreadNotificationCount,
} from '../hooks';

function openSettings(): void {
  router.navigate(hrefs.notificationSettings);
}

function getSectionTitle({ createdAt }: UserNotification, now: Date): string {
  const dayCount = differenceInCalendarDays(now, createdAt);
  if (dayCount <= 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : 'Earlier';
}

function NotificationList(): ReactNode {
  const query = useNotifications();
  const now = useCurrentTime();
  const openNotification = useOpenNotification();
  const notifications = getPagedItems(query.data);

  function renderNotification(notification: UserNotification): ReactNode {
    const previous = notifications[notifications.indexOf(notification) - 1];
    const sectionTitle = getSectionTitle(notification, now);
    const startsSection = !previous || getSectionTitle(previous, now) !== sectionTitle;
    return (
      <View className="gap-2">
        {startsSection ? (
          <Text
            role="heading"
            variant="detail"
            weight="semibold"
            color="secondary"
            className="px-1 pt-1"
          >
            {sectionTitle}
          </Text>
        ) : null}
        <NotificationRow
          notification={notification}
          now={now}
          onPress={() => openNotification({ ...notification, notificationId: notification.id })}
        />
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      renderItem={renderNotification}
      skeleton={<RowsSkeleton imageClassName="my-3 size-10 rounded-full" />}
      emptyState={
        <EmptyState
          illustration="bell"
          title="You’re all caught up"
          message="Offers, reviews, reminders and new matches will show up here."
          action={{ label: 'Choose your alerts', onPress: openSettings }}
        />
      }
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const unreadCount = useUnreadNotificationCount();
  const guardWrite = useWriteGuard();
  const { mutate: markAllRead } = useMarkAllRead();
  return (
    <SignInGate message="Hear about offers, replies and new matches as they happen.">
      <Screen
        header={
          <Header title="Notifications">
            {unreadCount > 0 ? (
              <IconButton
                icon="checkmark-done"
                color="primary"
                label="Mark all as read"
                onPress={() => guardWrite(markAllRead)}
              />
            ) : null}
            <IconButton
              icon="settings-outline"
              label="Notification settings"
              onPress={openSettings}
            />
          </Header>
        }
      >
        <NotificationList />
      </Screen>
    </SignInGate>
  );
}
