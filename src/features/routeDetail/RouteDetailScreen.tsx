import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useRouteActions } from '@state/useRouteActions';
import { useRouteModel } from '@state/useRouteModel';
import { RouteUnavailable } from '@ui/components/RouteUnavailable';
import { RouteActionDialogs, type RouteDialogName } from '@ui/routeDialogs/RouteActionDialogs';

import { RouteDetail } from './RouteDetail';

export function RouteDetailScreen(): ReactNode {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const router = useRouter();
  const routeState = useRouteModel(routeId);
  const routeActions = useRouteActions(routeId);
  const [openDialog, setOpenDialog] = useState<RouteDialogName | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteRouteAndLeave(shouldDeleteMap: boolean): Promise<boolean> {
    setIsDeleting(true);
    const isDeleted = await routeActions.deleteRoute(shouldDeleteMap);
    if (isDeleted) {
      router.dismissTo('/');
    } else {
      setIsDeleting(false);
    }
    return isDeleted;
  }

  if (routeState.status !== 'ready') {
    // "Route not found" must not flash while the screen of a deleted route slides away.
    return isDeleting ? null : <RouteUnavailable status={routeState.status} />;
  }
  return (
    <>
      <RouteDetail route={routeState.route} model={routeState.model} onOpenDialog={setOpenDialog} />
      <RouteActionDialogs
        {...routeActions}
        deleteRoute={deleteRouteAndLeave}
        routeName={routeState.route.name}
        openDialog={openDialog}
        onOpenDialogChange={setOpenDialog}
      />
    </>
  );
}
