import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  PushNotification,
  PushPermission,
  PushService,
  PushToken,
  Unsubscribe,
} from '@/device';

// app.config.ts names this channel as the default for incoming messages.
const ANDROID_CHANNEL_ID = 'default';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Messages and updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android reports the status "denied" before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PushPermission> {
  // Android shows no prompt until a channel exists.
  await createAndroidChannel();
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

function addTokenListener(onToken: (token: PushToken) => void): Unsubscribe {
  let isSubscribed = true;
  let lastToken: string | undefined;

  function reportToken({ data: token }: Notifications.DevicePushToken): void {
    // The first token arrives through both the request and the listener.
    if (!isSubscribed || token === lastToken) return;
    lastToken = token;
    onToken({ platform: Platform.OS === 'ios' ? 'ios' : 'android', token });
  }

  const subscription = Notifications.addPushTokenListener(reportToken);
  // The request fails offline and in a build without push credentials; the app works without it.
  createAndroidChannel()
    .then(Notifications.getDevicePushTokenAsync)
    .then(reportToken, () => {});

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

function addNotificationListener(listener: (notification: PushNotification) => void): Unsubscribe {
  let lastTapKey: string | undefined;

  function reportTap({ notification }: Notifications.NotificationResponse): void {
    // The tap that launches the app can arrive both as the last response and as an event.
    const tapKey = `${notification.request.identifier}:${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    Notifications.clearLastNotificationResponse();
    listener({ wasOpened: true, data: notification.request.content.data });
  }

  const tapSubscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const arrivalSubscription = Notifications.addNotificationReceivedListener(({ request }) =>
    listener({ wasOpened: false, data: request.content.data }),
  );
  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) reportTap(launchTap);

  return () => {
    tapSubscription.remove();
    arrivalSubscription.remove();
  };
}

/** Uses the APNs or FCM device token, so no message passes through Expo's push relay. */
export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    // In the foreground the app shows the news itself.
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    register: addTokenListener,
    onNotification: addNotificationListener,
    dismissNotifications: Notifications.dismissAllNotificationsAsync,
  };
}
