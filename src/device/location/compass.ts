import { watchHeadingAsync } from 'expo-location';

import { normalizeBearingDeg } from '@core/geo/angles';
import type { Compass } from '@services/compass';
import type { Services } from '@services/services';

/** Reported until the declination is known. Other negative values are valid on Android. */
const UNKNOWN_HEADING_DEG = -1;

export function createCompass({ logger }: Pick<Services, 'logger'>): Compass {
  return {
    async watchHeading(listener) {
      const subscription = await watchHeadingAsync(
        ({ trueHeading }) => {
          if (trueHeading !== UNKNOWN_HEADING_DEG) listener(normalizeBearingDeg(trueHeading));
        },
        (reason) => logger.logError('The heading watcher ended', reason),
      );
      return () => subscription.remove();
    },
  };
}
