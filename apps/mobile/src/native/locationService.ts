import type { Coordinates } from '@townlane/contract';
import * as Location from 'expo-location';

import type { LocationService } from '@/device';

const FIX_TIMEOUT_MS = 15_000;
const MAX_CACHED_FIX_AGE_MS = 5 * 60_000;

function convertToCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** getCurrentPositionAsync has no timeout, and indoors it may never settle. */
function getCurrentFix(options: Location.LocationOptions): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const locationService: LocationService = {
  async requestPosition() {
    try {
      const permission = await Location.requestForegroundPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
      const fix = await getCurrentFix({ accuracy: Location.Accuracy.High });
      return { status: 'granted', position: convertToCoordinates(fix) };
    } catch {
      return { status: 'unavailable' };
    }
  },

  async getPermittedPosition() {
    try {
      const permission = await Location.getForegroundPermissionsAsync();
      if (!permission.granted) return null;
      const fix =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_FIX_AGE_MS })) ??
        (await getCurrentFix({
          accuracy: Location.Accuracy.Balanced,
          mayShowUserSettingsDialog: false,
        }));
      return convertToCoordinates(fix);
    } catch {
      return null;
    }
  },
};
