import type { ReactNode } from 'react';

import type { FollowSession } from '@core/follow/session';
import type { RouteModel } from '@core/route/routeModel';
import { useFollowStore, useServices } from '@state/storeHooks';
import { useSnackbar } from '@ui/components/useSnackbar';

import type { BannerKind } from './bannerKind';
import { BANNER_MESSAGES } from './bannerMessages';
import { MessageBanner, type MessageBannerProps } from './MessageBanner';
import { OffRouteBanner } from './OffRouteBanner';

interface FollowBannerProps {
  kind: BannerKind | null;
  model: RouteModel;
  session: FollowSession;
  mapBearingDeg: number;
  onFinish: () => void;
  onRequestBackgroundAlerts: () => void;
  onDismissBackgroundResult: () => void;
}

export function FollowBanner({
  kind,
  model,
  session,
  mapBearingDeg,
  onFinish,
  onRequestBackgroundAlerts,
  onDismissBackgroundResult,
}: FollowBannerProps): ReactNode {
  const { systemActions } = useServices();
  const showSnackbar = useSnackbar();
  const reverseRoute = useFollowStore((state) => state.reverseRoute);
  const dismissReverseOffer = useFollowStore((state) => state.dismissReverseOffer);
  const dismissBackgroundOffer = useFollowStore((state) => state.dismissBackgroundOffer);
  const disableBackgroundOffer = useFollowStore((state) => state.disableBackgroundOffer);

  if (kind === null) return null;
  if (kind === 'offRoute')
    return <OffRouteBanner session={session} mapBearingDeg={mapBearingDeg} />;

  function handleReverse(): void {
    void reverseRoute().then(({ ok }) => {
      if (!ok) showSnackbar('The route couldn’t be reversed. Free some space and try again.');
    });
  }

  const finishAction = { label: 'Finish', onPress: onFinish };
  const actionsByKind: Partial<Record<BannerKind, MessageBannerProps['actions']>> = {
    arrived: model.isLoop
      ? [finishAction]
      : [{ label: 'Walk back', onPress: handleReverse }, finishAction],
    reverseOffer: [
      { label: 'Keep direction', onPress: dismissReverseOffer },
      { label: 'Reverse route', onPress: handleReverse },
    ],
    backgroundOffer: [
      { label: 'Don’t ask again', onPress: disableBackgroundOffer },
      { label: 'Not now', onPress: dismissBackgroundOffer },
      { label: 'Turn on', onPress: onRequestBackgroundAlerts },
    ],
    backgroundBlocked: [
      { label: 'Not now', onPress: onDismissBackgroundResult },
      { label: 'Open settings', onPress: () => void systemActions.openAppSettings() },
    ],
    backgroundFailed: [
      { label: 'Not now', onPress: onDismissBackgroundResult },
      { label: 'Try again', onPress: onRequestBackgroundAlerts },
    ],
  };
  const messageKey = kind === 'gpsLost' && session.hasLeftRoute ? 'gpsLostOffRoute' : kind;
  return (
    <MessageBanner key={kind} {...BANNER_MESSAGES[messageKey]} actions={actionsByKind[kind]} />
  );
}
