import type {
  PushNotification,
  PushPermission,
  PushService,
  PushToken,
  Unsubscribe,
} from '@/device';

/** Delivers the notifications that `emitNotification` fires locally. */
export class FakePushService implements PushService {
  permission: PushPermission = 'undetermined';
  private readonly listeners = new Set<(notification: PushNotification) => void>();
  private undeliveredNotifications: PushNotification[] = [];

  constructor(readonly pushToken: PushToken) {}

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  register(onToken: (token: PushToken) => void): Unsubscribe {
    const timer = setTimeout(() => onToken(this.pushToken), 0);
    return () => clearTimeout(timer);
  }

  onNotification(listener: (notification: PushNotification) => void): Unsubscribe {
    this.listeners.add(listener);
    for (const notification of this.undeliveredNotifications.splice(0)) listener(notification);
    return () => void this.listeners.delete(listener);
  }

  async dismissNotifications(): Promise<void> {
    this.undeliveredNotifications = [];
  }

  /** Without a listener the notification waits, like the tap that launches the app. */
  emitNotification(notification: PushNotification): void {
    if (this.listeners.size === 0) this.undeliveredNotifications.push(notification);
    for (const listener of this.listeners) listener(notification);
  }
}
