import type { LocationSource } from '@services/locationSource';
import type { AppLifecycle } from '@services/system';

import { LOCATION_PROMPT, showSettingsDialog } from './systemDialogs';
import { createFakeLocationSource } from '../../fakes/fakeLocationSource';
import { watchWalkFixes } from '../../walk/walkSensors';
import type { Simulator } from '../simulator';

export function createBrowserLocationSource(
  { phoneStore, walkStore }: Simulator,
  appLifecycle: AppLifecycle,
): LocationSource {
  const { emitFixes, watchFixes, startBackgroundUpdates, stopBackgroundUpdates } =
    createFakeLocationSource(appLifecycle);

  watchWalkFixes(walkStore, (fixes) => {
    if (phoneStore.getState().locationAccess === 'granted') emitFixes(fixes);
  });

  return {
    watchFixes,
    startBackgroundUpdates,
    stopBackgroundUpdates,
    getAccess: () => Promise.resolve(phoneStore.getState().locationAccess),
    async requestAccess() {
      if (phoneStore.getState().locationAccess === 'undetermined') {
        await showSettingsDialog(phoneStore, LOCATION_PROMPT);
      }
      return phoneStore.getState().locationAccess;
    },
  };
}
