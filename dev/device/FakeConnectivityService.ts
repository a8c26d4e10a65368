import type { ConnectivityService, Unsubscribe } from '@/device';

export class FakeConnectivityService implements ConnectivityService {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  addListener(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}
