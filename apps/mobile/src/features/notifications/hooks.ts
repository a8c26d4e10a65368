import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { NotificationSetting, PushData, UserNotification } from '@townlane/contract';
import { router, usePathname } from 'expo-router';

import { INLINE_ERROR_META, invalidateScopes, usePagedQuery, type PagedQuery } from '@/api';
import { useCurrentUser } from '@/auth';
import { useApi } from '@/runtime';

import {
  fetchNotifications,
  fetchSettings,
  fetchUnreadCount,
  markAllNotificationsRead,
  markNotificationRead,
  saveSetting,
} from './api';
import { getTypeDefinition } from './notificationTypes';

const SETTINGS_KEY = ['account', 'notificationSettings'] as const;

export function useNotifications(): PagedQuery<UserNotification> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: (cursor) => fetchNotifications(api, cursor),
    enabled: useCurrentUser() !== null,
  });
}

export function useUnreadNotificationCount(): number {
  const api = useApi();
  const isSignedIn = useCurrentUser() !== null;
  const { data } = useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: () => fetchUnreadCount(api),
    enabled: isSignedIn,
  });
  return isSignedIn && data ? data.unreadCount : 0;
}

/** Returns the function that opens a row or a tapped push, and marks it as read. */
export function useOpenNotification(): (
  target: Pick<PushData, 'notificationId' | 'type' | 'path'>,
) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const pathname = usePathname();
  const { mutate: markRead } = useMutation({
    mutationFn: (notificationId: string) => markNotificationRead(api, notificationId),
    // A failure needs no toast: the row stays unread.
    meta: INLINE_ERROR_META,
    onSuccess: () => invalidateScopes(queryClient, ['notifications']),
  });

  return ({ notificationId, type, path }) => {
    if (notificationId) markRead(notificationId);
    invalidateScopes(queryClient, getTypeDefinition(type).scopes);
    if (path !== pathname) router.navigate(path);
  };
}

export function useMarkAllRead(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(api),
    onSuccess: () => invalidateScopes(queryClient, ['notifications']),
  });
}

export function useNotificationSettings(): UseQueryResult<NotificationSetting[]> {
  const api = useApi();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => fetchSettings(api),
    enabled: useCurrentUser() !== null,
  });
}

/** Moves the switch at once, and moves it back if the server refuses. */
export function useSaveSetting(): UseMutationResult<void, Error, NotificationSetting> {
  const api = useApi();
  const queryClient = useQueryClient();

  function setCachedSetting(changed: NotificationSetting): void {
    void queryClient.cancelQueries({ queryKey: SETTINGS_KEY });
    queryClient.setQueryData<NotificationSetting[]>(SETTINGS_KEY, (settings) =>
      settings?.map((setting) =>
        setting.topic === changed.topic && setting.channel === changed.channel ? changed : setting,
      ),
    );
  }

  return useMutation({
    // One scope sends quick changes in order.
    scope: { id: 'notificationSettings' },
    mutationFn: (setting) => saveSetting(api, setting),
    onMutate: setCachedSetting,
    onError: (_error, setting) => setCachedSetting({ ...setting, isEnabled: !setting.isEnabled }),
  });
}
