import type { FollowSession } from '@core/follow/session';

export type BackgroundBannerKind = 'backgroundOffer' | 'backgroundBlocked' | 'backgroundFailed';

export type BannerKind =
  BackgroundBannerKind | 'acquiring' | 'arrived' | 'gap' | 'gpsLost' | 'offRoute' | 'reverseOffer';

/** Returns the most urgent banner; only one is shown, so that the map stays visible. */
export function chooseBannerKind(
  session: Pick<FollowSession, 'hasArrived' | 'isNearGap' | 'reverseOffer' | 'state'>,
  backgroundKind: BackgroundBannerKind | null,
): BannerKind | null {
  if (session.state === 'offRoute' && !session.hasArrived) return 'offRoute';
  // The answer to a tap comes before any state that has been on screen for a while.
  if (backgroundKind !== null && backgroundKind !== 'backgroundOffer') return backgroundKind;
  if (session.hasArrived) return 'arrived';
  if (session.state === 'gpsLost') return 'gpsLost';
  if (session.reverseOffer === 'visible') return 'reverseOffer';
  if (session.isNearGap) return 'gap';
  return backgroundKind ?? (session.state === 'acquiring' ? 'acquiring' : null);
}
