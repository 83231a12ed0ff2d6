import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ReactNode } from 'react';

import type { Services } from '@services/services';
import { createStores, loadStores } from '@state/createStores';

import { AppProviders, type AppWrapper } from './AppProviders';

/** Starts the app on `services`. `Wrapper` is rendered around every screen, sheet and dialog. */
export function registerApp(services: Services, Wrapper: AppWrapper = Fragment): void {
  void preventAutoHideAsync();
  const stores = createStores(services);
  const loadPromise = loadStores(services, stores);
  const routeContext = require.context('../../app', true, /\.tsx?$/);

  function App(): ReactNode {
    return (
      <AppProviders services={services} stores={stores} loadPromise={loadPromise} Wrapper={Wrapper}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
