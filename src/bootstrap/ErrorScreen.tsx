import { type ErrorBoundaryProps, router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@state/storeHooks';
import { MessageState } from '@ui/components/MessageState';
import { PillButton } from '@ui/components/PillButton';
import { Screen } from '@ui/components/Screen';

import { AppShell } from './AppShell';

/** Replaces the root layout after a rendering error. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logger } = useServices();
  useEffect(() => logger.logError('A screen failed to render', error), [error, logger]);

  async function openRoutes(): Promise<void> {
    await retry();
    router.dismissTo('/');
  }

  return (
    <AppShell>
      <Screen texture="full">
        <MessageState
          icon="alert-outline"
          title="Something went wrong"
          description="Your routes and maps are safe. If you were following a route, alerts have stopped: start following again."
        >
          <PillButton label="Go to Routes" onPress={() => void openRoutes()} />
        </MessageState>
      </Screen>
    </AppShell>
  );
}
