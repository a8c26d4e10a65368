import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { COLOR_NAMES, DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { LargeTextProvider } from './LargeTextProvider';

export type Appearance = 'system' | 'light' | 'dark';

interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The style that defines the colour classes for a view and its descendants. */
  variables: ReturnType<typeof vars>;
  navigationTheme: typeof DefaultTheme;
}

function createTheme(colors: Colors, baseTheme: typeof DefaultTheme): Theme {
  return {
    isDark: baseTheme.dark,
    colors,
    variables: vars(
      Object.fromEntries(COLOR_NAMES.map((name) => [`--color-${name}`, colors[name]])),
    ),
    navigationTheme: {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        background: colors.page,
        card: colors.card,
        primary: colors.primary,
      },
    },
  };
}

const LIGHT_THEME = createTheme(LIGHT_COLORS, DefaultTheme);
const DARK_THEME = createTheme(DARK_COLORS, DarkTheme);
const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Keeps a control light in both schemes, as on the hero, which is always dark. */
export function LightThemeScope({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeContext value={LIGHT_THEME}>
      <View style={LIGHT_THEME.variables}>{children}</View>
    </ThemeContext>
  );
}

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider value={theme.navigationTheme}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <View style={theme.variables} className="flex-1 bg-page">
          <LargeTextProvider>{children}</LargeTextProvider>
        </View>
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
