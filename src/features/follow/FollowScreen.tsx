import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect } from 'react';

import { useFollowStore, useServices } from '@state/storeHooks';
import { useRouteModel } from '@state/useRouteModel';
import { RouteUnavailable } from '@ui/components/RouteUnavailable';

import { FollowView } from './FollowView';

/** Follows the route for as long as the screen is in the navigation stack. */
export function FollowScreen(): ReactNode {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const { appLifecycle } = useServices();
  const storedRoute = useRouteModel(routeId);
  const model = useFollowStore((state) => state.model);
  const session = useFollowStore((state) => state.session);
  const startFollowing = useFollowStore((state) => state.startFollowing);
  const stopFollowing = useFollowStore((state) => state.stopFollowing);

  const isReady = storedRoute.status === 'ready';
  const startIfReady = useEffectEvent(() => {
    if (isReady) startFollowing(storedRoute.route, storedRoute.model);
  });
  useLayoutEffect(() => startIfReady(), [isReady, routeId]);

  useEffect(() => {
    return () => {
      // Android can destroy a background activity, which unmounts every screen. Alerts must go on.
      if (appLifecycle.isForeground()) stopFollowing();
    };
  }, [appLifecycle, stopFollowing]);

  if (!model || !session) {
    return <RouteUnavailable status={isReady ? 'loading' : storedRoute.status} />;
  }
  return <FollowView model={model} session={session} />;
}
