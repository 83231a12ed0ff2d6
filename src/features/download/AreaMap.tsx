import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RouteModel } from '@core/route/routeModel';
import type { AreaPlanner } from '@core/tiles/areaPlanner';
import type { AreaShape } from '@core/tiles/types';
import { RouteMap } from '@map/RouteMap';
import { MapButton } from '@ui/components/MapButton';
import { StatusBarScrim } from '@ui/components/StatusBarScrim';
import { useGoBack } from '@ui/components/useGoBack';
import { SPACING } from '@ui/tokens';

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
  const goBack = useGoBack();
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
      <MapButton
        icon="arrow-left"
        label="Back"
        onPress={goBack}
        style={[styles.backButton, { top: insets.top + SPACING.sm }]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  backButton: { position: 'absolute', left: SPACING.md },
});
