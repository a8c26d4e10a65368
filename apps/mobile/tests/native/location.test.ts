import * as Location from 'expo-location';

import { locationService } from '@/native/locationService';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 41.9, longitude: -87.6 } };
const POSITION = { lat: 41.9, lng: -87.6 };

jest.useFakeTimers();

beforeEach(() => {
  jest.resetAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
});

describe('requestPosition', () => {
  it('resolves to the current position', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(FIX);

    expect(await locationService.requestPosition()).toEqual({
      status: 'granted',
      position: POSITION,
    });
  });

  it('reports a denied permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await locationService.requestPosition()).toEqual({ status: 'denied' });
  });

  it('reports disabled location services', async () => {
    expect(await locationService.requestPosition()).toEqual({ status: 'unavailable' });
  });

  it('times out after 15 seconds without a fix', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const request = locationService.requestPosition();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await request).toEqual({ status: 'unavailable' });
  });
});

describe('getPermittedPosition', () => {
  it('uses a recent fix', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(FIX);

    expect(await locationService.getPermittedPosition()).toEqual(POSITION);
  });

  it('resolves to null without permission, and does not prompt', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    Location.getLastKnownPositionAsync.mockResolvedValue(FIX);

    expect(await locationService.getPermittedPosition()).toBeNull();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('resolves to null with location services off, and opens no settings dialog', async () => {
    expect(await locationService.getPermittedPosition()).toBeNull();
    expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
  });
});
