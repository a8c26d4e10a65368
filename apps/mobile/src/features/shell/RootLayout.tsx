import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useDeviceServices } from '@/device';
import { ChatProvider } from '@/features/chat';
import { WelcomeScreen } from '@/features/cities';
import { ReportProvider } from '@/features/reports';
import { usePreference } from '@/runtime';
import { SocketProvider } from '@/socket';
import { FONT_ASSETS, ThemeProvider } from '@/theme';
import { ICON_FONT_ASSETS, OverlayProvider } from '@/ui';

import { RootStack } from './RootStack';

void preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const { RootWrapper } = useDeviceServices();
  const appearance = usePreference('appearance');
  const city = usePreference('city');
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  // After a font error the app runs with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <RootWrapper>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <SocketProvider>
              <ChatProvider>
                <OverlayProvider>
                  <ReportProvider>{city ? <RootStack /> : <WelcomeScreen />}</ReportProvider>
                </OverlayProvider>
              </ChatProvider>
            </SocketProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </RootWrapper>
    </GestureHandlerRootView>
  );
}
