import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useFollowStore, useStores } from '@state/storeHooks';

/** Reopens Follow when Android has recreated the activity during a session. */
export function useSessionNavigation(): void {
  const router = useRouter();
  const { followStore } = useStores();

  useEffect(() => {
    const { routeId } = followStore.getState();
    if (routeId === null) return;
    router.navigate(`/routes/${routeId}`);
    router.navigate(`/routes/${routeId}/follow`);
  }, [followStore, router]);
}

/** Opens the route of a tapped notification, unless Follow is already on screen. */
export function useNotificationNavigation(): void {
  const router = useRouter();
  const routeId = useFollowStore((state) => state.notificationRouteId);
  const isFollowing = useFollowStore((state) => state.routeId !== null);
  const clearNotificationRouteId = useFollowStore((state) => state.clearNotificationRouteId);

  useEffect(() => {
    if (routeId === null) return;
    clearNotificationRouteId();
    if (!isFollowing) router.navigate(`/routes/${routeId}`);
  }, [routeId, isFollowing, clearNotificationRouteId, router]);
}
