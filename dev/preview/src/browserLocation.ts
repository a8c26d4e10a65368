import type { LocationService, PositionResult } from '@/device';

function requestPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'granted', position: { lat: coords.latitude, lng: coords.longitude } }),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: 10_000 },
    );
  });
}

export const browserLocation: LocationService = {
  requestPosition,
  async getPermittedPosition() {
    const permission = await navigator.permissions.query({ name: 'geolocation' });
    if (permission.state !== 'granted') return null;
    const result = await requestPosition();
    return result.status === 'granted' ? result.position : null;
  },
};
