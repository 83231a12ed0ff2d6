import type { FollowSession } from '@core/follow/session';

/** Returns the distance along the route, or null until the hiker has first been on it. */
export function getProgressM({ matcher, distanceAlongM }: FollowSession): number | null {
  return matcher ? distanceAlongM : null;
}
