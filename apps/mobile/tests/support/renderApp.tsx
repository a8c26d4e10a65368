import path from 'node:path';

import { render, screen } from '@testing-library/react-native';
import type { City } from '@townlane/contract';
import type { TestUser } from '@townlane/dev/testing/factories/users';
import { serializePreferences, serializeSession } from '@townlane/dev/testing/storedState';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';

import { RuntimeProvider } from '@/runtime';
import { CrashBoundary } from '@/ui';

import { backend } from './backend';
import { createTestServices, type TestServices } from './createTestServices';

const routeContext = requireContext(path.join(__dirname, '../../app'));

interface RenderAppOptions {
  path?: string;
  /** By default a newly allocated, empty city; null for a fresh install. */
  city?: City | null;
  user?: TestUser;
  /** True by default, so that the prompt covers no screen under test. */
  hasSeenPushPrompt?: boolean;
  services?: TestServices;
}

function mountApp(services: TestServices, location: string) {
  render(
    <CrashBoundary onError={services.crashReporter.captureError}>
      <RuntimeProvider services={services}>
        <ExpoRoot context={routeContext} location={location} />
      </RuntimeProvider>
    </CrashBoundary>,
  );
}

/** Renders the real routes against the real server, and returns the stand-in device services. */
export async function renderApp({
  path = '/',
  city,
  user,
  hasSeenPushPrompt,
  services = createTestServices(),
}: RenderAppOptions = {}) {
  const storedCity = city === undefined ? await backend.allocateCity() : city;
  services.storage.preferences.setItem(
    'preferences',
    serializePreferences(storedCity, user, hasSeenPushPrompt),
  );
  services.storage.secure.setItem('session', serializeSession(user));
  mountApp(services, path);
  return services;
}

/** Ends the app and launches it again with the same device storage. */
export function restartApp(services: TestServices, path = '/') {
  screen.unmount();
  mountApp(services, path);
}
