import type {
  NotificationSetting,
  NotificationSettings,
  Page,
  PushTokenInput,
  UnreadNotificationCount,
  UserNotification,
} from '@townlane/contract';

import type { ApiClient } from '@/api';

export function fetchNotifications(
  api: ApiClient,
  cursor: string | undefined,
): Promise<Page<UserNotification>> {
  return api.get('/notifications', { cursor });
}

export function fetchUnreadCount(api: ApiClient): Promise<UnreadNotificationCount> {
  return api.get('/notifications/unread-count');
}

export function markNotificationRead(api: ApiClient, notificationId: string): Promise<void> {
  return api.post(`/notifications/${notificationId}/read`);
}

export function markAllNotificationsRead(api: ApiClient): Promise<void> {
  return api.post('/notifications/read');
}

export async function fetchSettings(api: ApiClient): Promise<NotificationSetting[]> {
  const { settings } = await api.get<NotificationSettings>('/me/notification-settings');
  return settings;
}

export function saveSetting(api: ApiClient, setting: NotificationSetting): Promise<void> {
  return api.patch('/me/notification-settings', setting);
}

export function savePushToken(api: ApiClient, pushToken: PushTokenInput): Promise<void> {
  return api.put('/me/push-token', pushToken);
}
