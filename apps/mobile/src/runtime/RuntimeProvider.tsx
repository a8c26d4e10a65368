import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { createPersistOptions } from '@/api';
import { DeviceServicesContext, type DeviceServices } from '@/device';

import { createRuntime } from './createRuntime';
import { RuntimeContext } from './hooks';

interface RuntimeProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function RuntimeProvider({ services, children }: RuntimeProviderProps): ReactNode {
  const [runtime] = useState(() => createRuntime(services));
  const [persistOptions] = useState(() => createPersistOptions(services.storage.cache));

  useEffect(
    () => services.connectivity.addListener((isOnline) => onlineManager.setOnline(isOnline)),
    [services],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <DeviceServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <PersistQueryClientProvider
          client={runtime.queryClient}
          persistOptions={persistOptions}
          // Restored data paints first, and is then refetched however recent it is.
          onSuccess={() => runtime.queryClient.invalidateQueries({ refetchType: 'none' })}
        >
          {children}
        </PersistQueryClientProvider>
      </RuntimeContext>
    </DeviceServicesContext>
  );
}
