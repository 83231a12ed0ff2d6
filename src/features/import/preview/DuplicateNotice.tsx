import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { findDuplicateRoute, type RouteDraft } from '@core/route/draft/routeDraft';
import { useFollowStore, useRouteStore } from '@state/storeHooks';
import { Notice } from '@ui/components/Notice';

/** Renders nothing unless a saved route has the same line as `draft`. */
export function DuplicateNotice({ draft }: { draft: RouteDraft }): ReactNode {
  const savedRoute = useRouteStore((state) => findDuplicateRoute(state.routes, draft));
  const isFollowing = useFollowStore((state) => state.routeId !== null);
  const router = useRouter();
  if (!savedRoute) return null;

  const openSavedRoute = (): void => router.replace(`/routes/${savedRoute.id}`);
  return (
    <Notice
      tone="success"
      icon="check-circle"
      title="You already have this route"
      description={`It is saved as “${savedRoute.name}”. Saving it again makes a copy.`}
      actions={isFollowing ? [] : [{ label: 'Open saved route', onPress: openSavedRoute }]}
    />
  );
}
