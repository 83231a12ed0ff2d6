import { createContext, use } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { Settings } from '@core/settings/settings';
import type { Services } from '@services/services';

import type { Stores } from './createStores';

interface AppDependencies {
  services: Services;
  stores: Stores;
}

type Selector<Name extends keyof Stores, Slice> = (state: ExtractState<Stores[Name]>) => Slice;

export const AppDependenciesContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppDependenciesContext);
  if (!dependencies) throw new Error('AppDependenciesContext has no provider');
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useStores(): Stores {
  return useAppDependencies().stores;
}

export function useSettingsStore<Slice>(selector: Selector<'settingsStore', Slice>): Slice {
  return useStore(useStores().settingsStore, selector);
}

export function useRouteStore<Slice>(selector: Selector<'routeStore', Slice>): Slice {
  return useStore(useStores().routeStore, selector);
}

export function useImportStore<Slice>(selector: Selector<'importStore', Slice>): Slice {
  return useStore(useStores().importStore, selector);
}

export function useOfflineMapStore<Slice>(selector: Selector<'offlineMapStore', Slice>): Slice {
  return useStore(useStores().offlineMapStore, selector);
}

export function useFollowStore<Slice>(selector: Selector<'followStore', Slice>): Slice {
  return useStore(useStores().followStore, selector);
}

export function useSettings(): Settings {
  return useSettingsStore((state) => state.settings);
}
