import { useState } from 'react';

import type { FollowSession } from '@core/follow/session';
import { useFollowStore } from '@state/storeHooks';

import { type BackgroundBannerKind, type BannerKind, chooseBannerKind } from './bannerKind';

interface BannerState {
  bannerKind: BannerKind | null;
  /** Turns background alerts on. If that does not work, a banner says why. */
  requestBackgroundAlerts: () => void;
  dismissBackgroundResult: () => void;
}

export function useBannerKind(session: FollowSession): BannerState {
  const [hasRequested, setHasRequested] = useState(false);
  const enableBackgroundAlerts = useFollowStore((state) => state.enableBackgroundAlerts);
  const backgroundKind = useFollowStore((state): BackgroundBannerKind | null => {
    if (hasRequested && state.backgroundAlertStatus === 'blocked') return 'backgroundBlocked';
    if (hasRequested && state.backgroundAlertStatus === 'failed') return 'backgroundFailed';
    const isOffered = state.isBackgroundOfferPending && state.locationAccess === 'granted';
    return isOffered ? 'backgroundOffer' : null;
  });

  return {
    bannerKind: chooseBannerKind(session, backgroundKind),
    requestBackgroundAlerts: () => void enableBackgroundAlerts().then(() => setHasRequested(true)),
    dismissBackgroundResult: () => setHasRequested(false),
  };
}
