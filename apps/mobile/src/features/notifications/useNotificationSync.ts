import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { pushDataSchema } from '@townlane/contract';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { invalidateScopes } from '@/api';
import { useCurrentUser, useDataOwnerId } from '@/auth';
import { useDeviceServices, type PushNotification, type PushToken } from '@/device';
import { showToast } from '@/lib';
import { useApi } from '@/runtime';
import { useSocketConnect, useSocketFrame } from '@/socket';

import { savePushToken } from './api';
import { useOpenNotification } from './hooks';
import { getTypeDefinition } from './notificationTypes';
import { usePushPermission } from './pushPermission';

const TOKEN_REFRESH_INTERVAL_MS = 24 * 3_600_000;

function useNotificationFrames(): void {
  const queryClient = useQueryClient();
  const refreshNotifications = (): void => invalidateScopes(queryClient, ['notifications']);
  useSocketConnect(refreshNotifications);
  useSocketFrame('notification.read', refreshNotifications);
  useSocketFrame('notification.new', ({ notificationType }) => {
    refreshNotifications();
    invalidateScopes(queryClient, getTypeDefinition(notificationType).scopes);
  });
}

/** The server ties the token to the session, so signing out removes it. */
function usePushRegistration(): void {
  const api = useApi();
  const { push } = useDeviceServices();
  const userId = useCurrentUser()?.id;
  const canReceive = usePushPermission() === 'granted' && userId !== undefined;
  const [pushToken, setPushToken] = useState<PushToken | null>(null);

  useEffect(() => (canReceive ? push.register(setPushToken) : undefined), [canReceive, push]);

  // As a query, it runs again after a sign-in, and after a failure once the app is back online.
  useQuery({
    queryKey: ['account', 'pushToken', userId, pushToken],
    queryFn:
      canReceive && pushToken ? () => savePushToken(api, pushToken).then(() => null) : skipToken,
    staleTime: TOKEN_REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
}

function usePushListener(): void {
  const { push } = useDeviceServices();
  const dataOwnerId = useDataOwnerId();
  const pathname = usePathname();
  const openNotification = useOpenNotification();

  const handlePush = useEffectEvent((notification: PushNotification) => {
    const { data } = pushDataSchema.safeParse(notification.data);
    // The tray can still hold the pushes of an account that has signed out.
    if (!data || data.userId !== dataOwnerId) return;

    if (notification.wasOpened) openNotification(data);
    else if (data.path !== pathname) showToast('info', data.title);
  });
  useEffect(() => push.onNotification((notification) => handlePush(notification)), [push]);
}

/** Mount it after the navigator, which must exist when the tap that launched the app arrives. */
export function useNotificationSync(): void {
  useNotificationFrames();
  usePushRegistration();
  usePushListener();
}
