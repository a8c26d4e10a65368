import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { DeviceServices } from '@/device';
import { RuntimeProvider } from '@/runtime';
import { CrashBoundary } from '@/ui';

const routeContext = require.context('../app', true, /\.tsx$/);

export function App({ services }: { services: DeviceServices }): ReactNode {
  return (
    <CrashBoundary onError={services.crashReporter.captureError}>
      <RuntimeProvider services={services}>
        <ExpoRoot context={routeContext} />
      </RuntimeProvider>
    </CrashBoundary>
  );
}
