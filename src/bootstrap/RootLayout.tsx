import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from './AppShell';
import { useNotificationNavigation, useSessionNavigation } from './useFollowNavigation';

/** Puts Routes under a screen that was opened by a link, so that Back has a destination. */
export const LAYOUT_SETTINGS = { anchor: 'index' };

function ScreenStack(): ReactNode {
  useSessionNavigation();
  useNotificationNavigation();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // On by default from iOS 26, where a drag on the chart or the map would pop the screen.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="index" />
      {/* A pan that starts at the edge of the map must not end Follow. */}
      <Stack.Screen name="routes/[routeId]/follow" options={{ gestureEnabled: false }} />
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  return (
    <AppShell>
      <ScreenStack />
    </AppShell>
  );
}
