import { useStores } from '../storeHooks';
import type { AreaCommands } from './offlineMapState';

/** The commands never change, so this subscribes to nothing. */
export function useAreaCommands(): AreaCommands {
  return useStores().offlineMapStore.getInitialState();
}
