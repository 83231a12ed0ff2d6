import { useEffect } from 'react';

import { useFollowStore } from '@state/storeHooks';

import { FIX_INTERVAL_MS, type WalkStore } from './walkStore';

/** Runs the simulated walk from Start following to Stop, on the route that the app follows. */
export function useWalkDuringFollow(walkStore: WalkStore): void {
  const routeId = useFollowStore((state) => state.routeId);
  const model = useFollowStore((state) => state.model);

  useEffect(() => {
    if (routeId === null) return;
    const { advanceWalk, endWalk } = walkStore.getState();
    const timer = setInterval(advanceWalk, FIX_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      endWalk();
    };
  }, [routeId, walkStore]);

  useEffect(() => {
    if (!model) return;
    const { route, startWalk, reverseRoute } = walkStore.getState();
    if (!route) startWalk(model);
    else if (route.isReversed !== model.isReversed) reverseRoute(model);
  }, [model, walkStore]);
}
