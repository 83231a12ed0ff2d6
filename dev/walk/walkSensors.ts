import { normalizeBearingDeg } from '@core/geo/angles';
import type { Compass } from '@services/compass';
import type { FixListener } from '@services/locationSource';
import type { Unsubscribe } from '@services/subscription';

import { computeCourseDeg } from './walkerPosition';
import type { WalkStore } from './walkStore';

const HEADING_INTERVAL_MS = 100;

/** Delivers every fix of the walk. Like iOS, it ignores the interval that the app asks for. */
export function watchWalkFixes(walkStore: WalkStore, listener: FixListener): Unsubscribe {
  return walkStore.subscribe(({ lastFix }, previous) => {
    if (lastFix && lastFix !== previous.lastFix) listener([lastFix]);
  });
}

export function createWalkCompass(walkStore: WalkStore): Compass {
  return {
    watchHeading(listener) {
      const timer = setInterval(() => {
        const walk = walkStore.getState();
        if (!walk.route || !walk.hasCompass) return;
        listener(normalizeBearingDeg(computeCourseDeg(walk.route, walk) + walk.compassOffsetDeg));
      }, HEADING_INTERVAL_MS);
      return Promise.resolve(() => clearInterval(timer));
    },
  };
}
