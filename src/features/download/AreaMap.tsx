import { memo, type ReactNode, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RouteModel } from '@core/route/routeModel';
import type { AreaPlanner } from '@core/tiles/areaPlanner';
import type { AreaShape } from '@core/tiles/types';
import { RouteMap } from '@map/RouteMap';
import { StatusBarScrim } from '@ui/components/StatusBarScrim';

interface AreaMapProps {
  model: RouteModel;
  planner: AreaPlanner;
  shape: AreaShape;
  sheetHeight: number;
}

/** The area outlined on a dimmed map. Memoized, so that download progress does not render it. */
export const AreaMap = memo(function AreaMap({
  model,
  planner,
  shape,
  sheetHeight,
}: AreaMapProps): ReactNode {
  const insets = useSafeAreaInsets();
  const areaBoxes = useMemo(() => planner.computeOutlineBoxes(shape), [planner, shape]);
  return (
    <>
      <RouteMap
        model={model}
        padding={{ top: insets.top, bottom: sheetHeight }}
        fitBounds={planner.bbox}
        areaBoxes={areaBoxes}
      />
      <StatusBarScrim />
    </>
  );
});
