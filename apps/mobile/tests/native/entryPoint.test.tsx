import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { createNativeServices } from '@/native';
import { readSettings } from '@/native/readSettings';

import { backend } from '../support/backend';
import { renderApp } from '../support/renderApp';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('@/native/readSettings');
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
// MMKV replaces itself with a memory store under Jest, but still imports its native dependency.
jest.mock('react-native-nitro-modules', () => ({}));

beforeEach(() => {
  readSettings.mockReturnValue({ appVersion: '1.2.3', apiUrl: backend.apiUrl });
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
});

it('starts the app with the native adapters', async () => {
  await renderApp({ city: null, services: createNativeServices() });

  expect(await screen.findByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
});

it('leaves the platform’s colour scheme to the system by default', async () => {
  await renderApp({ city: null, services: createNativeServices() });
  await screen.findByRole('button', { name: 'Use my location' });

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
