import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import {
  type ComponentType,
  createContext,
  Fragment,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';

import type { Services } from '@services/services';
import type { Stores } from '@state/createStores';
import { AppDependenciesContext } from '@state/storeHooks';
import { FONT_ASSETS } from '@ui/typography';

export type AppWrapper = ComponentType<{ children: ReactNode }>;

export const AppWrapperContext = createContext<{ Wrapper: AppWrapper }>({ Wrapper: Fragment });

interface AppProvidersProps {
  services: Services;
  stores: Stores;
  /** Resolves when the stores hold the stored data. */
  loadPromise: Promise<void>;
  Wrapper: AppWrapper;
  children: ReactNode;
}

/** Keeps the splash screen until fonts and stored data have loaded, then renders `children`. */
export function AppProviders({
  services,
  stores,
  loadPromise,
  Wrapper,
  children,
}: AppProvidersProps): ReactNode {
  const contextValue = useMemo(() => ({ services, stores, Wrapper }), [services, stores, Wrapper]);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadPromise.then(() => setAreStoresLoaded(true));
  }, [loadPromise]);

  useEffect(() => {
    if (fontError) services.logger.logError('Failed to load the bundled fonts', fontError);
  }, [fontError, services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <AppDependenciesContext value={contextValue}>
      <AppWrapperContext value={contextValue}>{isReady && children}</AppWrapperContext>
    </AppDependenciesContext>
  );
}
