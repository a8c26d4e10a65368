import { setImmediate as flushPromises } from 'node:timers/promises';

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from '@/native/createPushService';

jest.mock('expo-notifications', () => {
  const createSubscription = () => ({ remove: jest.fn() });
  return {
    AndroidImportance: {},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addPushTokenListener: jest.fn(createSubscription),
    addNotificationReceivedListener: jest.fn(createSubscription),
    addNotificationResponseReceivedListener: jest.fn(createSubscription),
  };
});

const DATA = { targetId: '7' };
const NOTIFICATION = { date: 1, request: { identifier: 'first', content: { data: DATA } } };
const pushService = createPushService();
const listener = jest.fn();

function emitEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

function setLaunchTap(response = null) {
  Notifications.getLastNotificationResponse.mockReturnValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  setLaunchTap(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() => setLaunchTap(null));
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'first-token' });
});

describe('permission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await pushService.getPermission()).toBe(expectedPermission);
  });

  it('reports a refused prompt as denied', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await pushService.requestPermission()).toBe('denied');
  });

  it('creates a channel before the prompt, on Android only', async () => {
    let channelCountAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
      return { granted: true };
    });

    await pushService.requestPermission();

    expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('register', () => {
  it('reports each distinct device token once', async () => {
    pushService.register(listener);
    await flushPromises();

    emitEvent(Notifications.addPushTokenListener, { data: 'first-token' });
    emitEvent(Notifications.addPushTokenListener, { data: 'second-token' });

    expect(listener.mock.calls.flat()).toEqual([
      { platform: Platform.OS, token: 'first-token' },
      { platform: Platform.OS, token: 'second-token' },
    ]);
  });

  it('reports nothing in a build without push credentials', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No FirebaseApp'));

    pushService.register(listener);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  it('drops a token that arrives after the unsubscribe', async () => {
    const unsubscribe = pushService.register(listener);

    unsubscribe();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('onNotification', () => {
  it('delivers a notification that arrives in the foreground', () => {
    pushService.onNotification(listener);

    emitEvent(Notifications.addNotificationReceivedListener, NOTIFICATION);

    expect(listener).toHaveBeenCalledWith({ wasOpened: false, data: DATA });
  });

  it('delivers the launching tap once, although it also arrives as an event', () => {
    setLaunchTap({ notification: NOTIFICATION });

    pushService.onNotification(listener);
    emitEvent(Notifications.addNotificationResponseReceivedListener, {
      notification: NOTIFICATION,
    });

    expect(listener.mock.calls.flat()).toEqual([{ wasOpened: true, data: DATA }]);
  });

  it('does not repeat the launching tap for a later listener', () => {
    setLaunchTap({ notification: NOTIFICATION });

    pushService.onNotification(listener);
    pushService.onNotification(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
