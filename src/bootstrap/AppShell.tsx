import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { useSettingsStore } from '@state/storeHooks';
import { SnackbarProvider } from '@ui/components/useSnackbar';
import { DARK_THEME, LIGHT_THEME } from '@ui/theme';
import { DARK_COLORS, LIGHT_COLORS } from '@ui/tokens';

import { AppWrapperContext } from './AppProviders';

/** The native stack shows `background` behind the screens during a transition. */
const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: DARK_COLORS.background } },
};

/** Provides the theme, gestures and overlays that every screen needs. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const { Wrapper } = use(AppWrapperContext);
  const systemTheme = useColorScheme();
  const themeSetting = useSettingsStore((state) => state.settings.theme);
  const isDark = (themeSetting === 'system' ? systemTheme : themeSetting) === 'dark';

  return (
    <Wrapper>
      <GestureHandlerRootView>
        <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <ThemeProvider value={isDark ? NAVIGATION_THEMES.dark : NAVIGATION_THEMES.light}>
            <SnackbarProvider>{children}</SnackbarProvider>
          </ThemeProvider>
        </PaperProvider>
      </GestureHandlerRootView>
    </Wrapper>
  );
}
