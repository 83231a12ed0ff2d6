import { type ReactNode, useMemo } from 'react';

import type { FollowSession } from '@core/follow/session';
import type { RouteModel } from '@core/route/routeModel';
import type { MapPadding } from '@map/geometry/viewport';
import { RouteMap } from '@map/RouteMap';
import { useFollowStore } from '@state/storeHooks';

import { getProgressM } from './progress';
import type { FollowCamera } from './useFollowCamera';

interface FollowMapProps {
  model: RouteModel;
  /** Null draws the route alone. */
  session: FollowSession | null;
  camera: FollowCamera;
  padding: MapPadding;
}

export function FollowMap({ model, session, camera, padding }: FollowMapProps): ReactNode {
  const headingDeg = useFollowStore((state) => state.headingDeg);
  const fix = session?.lastFix;
  const isStale = session?.signal === 'none';
  const position = useMemo(
    () => fix && { ...fix, headingDeg, isStale },
    [fix, headingDeg, isStale],
  );

  return (
    <RouteMap
      hasScaleBar
      model={model}
      padding={padding}
      position={position}
      coveredDistanceM={session && getProgressM(session)}
      wayBackTarget={session?.hasArrived ? null : session?.wayBack?.target}
      cameraMode={camera.mode}
      onGestureStart={camera.handleGestureStart}
      onGestureEnd={camera.handleGestureEnd}
    />
  );
}
