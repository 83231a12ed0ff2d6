import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useImportStore, useRouteStore } from '@state/storeHooks';
import { IconAction } from '@ui/components/IconAction';
import { LoadingState } from '@ui/components/LoadingState';
import { MessageState } from '@ui/components/MessageState';
import { PillButton } from '@ui/components/PillButton';
import { Screen } from '@ui/components/Screen';
import { ScreenHeader } from '@ui/components/ScreenHeader';

import { EmptyRoutes } from './EmptyRoutes';
import { RouteList } from './RouteList';

export function RoutesScreen(): ReactNode {
  const router = useRouter();
  const status = useRouteStore((state) => state.status);
  const recordCount = useRouteStore((state) => state.routes.length + state.unreadableIds.length);
  const loadRoutes = useRouteStore((state) => state.loadRoutes);
  const pickFile = useImportStore((state) => state.pickFile);

  function startImport(): void {
    void pickFile().then((isPicked) => {
      if (isPicked) router.navigate('/import');
    });
  }

  return (
    <Screen texture={recordCount > 0 ? 'header' : 'full'}>
      <ScreenHeader title="Routes">
        <IconAction icon="plus" label="Import a route" onPress={startImport} />
        <IconAction
          icon="map-outline"
          label="Offline Maps"
          onPress={() => router.navigate('/offline-maps')}
        />
        <IconAction
          icon="cog-outline"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </ScreenHeader>
      {status === 'loading' && <LoadingState label="Loading your routes…" />}
      {status === 'failed' && (
        <MessageState
          icon="alert-outline"
          title="Your routes did not load"
          description="Nothing has been deleted. Try again, or restart your phone."
        >
          <PillButton label="Try again" onPress={() => void loadRoutes()} />
        </MessageState>
      )}
      {status === 'ready' &&
        (recordCount > 0 ? <RouteList /> : <EmptyRoutes onImport={startImport} />)}
    </Screen>
  );
}
