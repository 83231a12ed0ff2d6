import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useFollowStore } from '@state/storeHooks';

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
