import { StatusBar } from 'expo-status-bar';
import { type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { useSettingsStore } from '@state/storeHooks';
import { SnackbarProvider } from '@ui/components/useSnackbar';
import { DARK_THEME, LIGHT_THEME } from '@ui/theme';

import { AppWrapperContext } from './AppProviders';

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
          <SnackbarProvider>{children}</SnackbarProvider>
        </PaperProvider>
      </GestureHandlerRootView>
    </Wrapper>
  );
}
