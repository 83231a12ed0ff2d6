import type { LocationSource } from '@services/locationSource';
import type { Services } from '@services/services';

import { createBackgroundUpdates } from './backgroundUpdates';
import { createLocationAccess } from './locationAccess';
import { watchPosition } from './positionWatcher';

export function createLocationSource(
  services: Pick<Services, 'appLifecycle' | 'logger'>,
): LocationSource {
  return {
    ...createBackgroundUpdates(services),
    ...createLocationAccess(),
    watchFixes: (intervalMs, listener) => watchPosition(intervalMs, listener, services.logger),
  };
}
