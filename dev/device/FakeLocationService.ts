import type { Coordinates } from '@townlane/contract';

import type { LocationService, PositionResult } from '@/device';

export class FakeLocationService implements LocationService {
  /** What the next request resolves to. */
  result: PositionResult = { status: 'denied' };
  hasPrompted = false;

  async requestPosition(): Promise<PositionResult> {
    this.hasPrompted = true;
    return this.result;
  }

  async getPermittedPosition(): Promise<Coordinates | null> {
    return this.hasPrompted && this.result.status === 'granted' ? this.result.position : null;
  }
}
