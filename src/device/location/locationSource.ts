import type { LocationSource } from '@services/locationSource';
import type { Services } from '@services/services';

import { createBackgroundUpdates } from './backgroundUpdates';
import { getLocationAccess, requestLocationAccess } from './locationAccess';
import { watchPosition } from './positionWatcher';

export function createLocationSource(
  services: Pick<Services, 'appLifecycle' | 'logger'>,
): LocationSource {
  return {
    ...createBackgroundUpdates(services),
    getAccess: getLocationAccess,
    requestAccess: requestLocationAccess,
    watchFixes: (intervalMs, listener) => watchPosition(intervalMs, listener, services.logger),
  };
}
