import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { RuntimeProvider } from '@/runtime';
import { OverlayProvider } from '@/ui';

import { createTestServices } from './createTestServices';

/** Renders `element` without a navigator. A test of a sheet must mock `useIsFocused`. */
export function renderWithOverlays(element) {
  const services = createTestServices();
  render(
    <RuntimeProvider services={services}>
      <GestureHandlerRootView>
        <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
          <OverlayProvider>{element}</OverlayProvider>
        </SafeAreaInsetsContext>
      </GestureHandlerRootView>
    </RuntimeProvider>,
  );
  return services;
}
