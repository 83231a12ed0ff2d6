import type { Settings } from '@core/settings/settings';

import type { WalkState } from './walkStore';

export const SPEED_FACTORS = [1, 10, 30, 100];

/** Returns an offset that is clearly past the off-route threshold. */
export function getStrayOffsetM({ thresholdM }: Settings): number {
  return thresholdM + 35;
}

export function describeWalk({ route, isWalking, isBackward, offsetM }: WalkState): string {
  if (!route) return 'Starts when you follow a route';
  if (offsetM > 0) return `${Math.round(offsetM)} m off the route`;
  if (!isWalking) return 'Paused';
  return isBackward ? 'Walking back to the start' : 'Walking the route';
}
