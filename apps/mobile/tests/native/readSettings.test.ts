import Constants from 'expo-constants';

import { readSettings } from '@/native/readSettings';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function setManifest(manifest) {
  Constants.expoConfig = { version: '1.2.3', extra: {}, ...manifest };
}

it('prefers the configured API address, without its trailing slash', () => {
  setManifest({ hostUri: '192.0.2.7:8081', extra: { apiUrl: 'https://api.example.com/' } });

  expect(readSettings().apiUrl).toBe('https://api.example.com');
});

it.each([
  ['192.0.2.7:8081', undefined, 'http://192.0.2.7:3000'],
  ['192.0.2.7:8081', '4000', 'http://192.0.2.7:4000'],
  ['[2001:db8::7]:8081', undefined, 'http://[2001:db8::7]:3000'],
])('derives the API address from Metro at %s and port %s', (hostUri, apiPort, expectedUrl) => {
  setManifest({ hostUri, extra: { apiPort } });

  expect(readSettings().apiUrl).toBe(expectedUrl);
});

it('names the missing setting in a release build', () => {
  setManifest({});

  expect(readSettings).toThrow('API_URL must be set');
});
