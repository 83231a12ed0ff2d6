import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RouteModel } from '@core/route/routeModel';
import { computeWaypointBounds } from '@core/route/waypoints';
import { RouteMap } from '@map/RouteMap';
import { selectMapAvailability } from '@state/offlineMaps/selectors';
import { useOfflineMapStore } from '@state/storeHooks';
import { StatusChip } from '@ui/components/StatusChip';
import { SPACING } from '@ui/tokens';

import { SHEET_EDGE_HEIGHT } from './layout/CollapsingMap';
import type { RouteSelection } from './useRouteSelection';

/** Keeps the markers of a wide route clear of the buttons in the top corners. */
const HORIZONTAL_PADDING = 36;

interface DetailMapProps {
  routeId: string;
  model: RouteModel;
  selection: RouteSelection;
}

/** Fits the selected climb or waypoint, else the whole route. */
export function DetailMap({
  routeId,
  model,
  selection: { selectedItem, cursorDistanceM },
}: DetailMapProps): ReactNode {
  // Online, the tiles in view load anyway, and the "No map" chip below the map says the rest.
  const hasCoverageChip = useOfflineMapStore(
    (state) => !state.isOnline || selectMapAvailability(state, routeId) !== 'none',
  );
  const { top } = useSafeAreaInsets();
  const padding = useMemo(
    () => ({ top, bottom: SHEET_EDGE_HEIGHT, horizontal: HORIZONTAL_PADDING }),
    [top],
  );
  const waypoint = selectedItem?.kind === 'waypoint' ? selectedItem.waypoint : undefined;
  const waypointBounds = useMemo(() => waypoint && computeWaypointBounds(waypoint), [waypoint]);
  return (
    <>
      <RouteMap
        model={model}
        padding={padding}
        hasCoverageChip={hasCoverageChip}
        fitBounds={waypointBounds}
        highlightedRange={selectedItem?.kind === 'climb' ? selectedItem.climb : null}
        // The cursor would hide the number of a selected waypoint.
        cursorDistanceM={waypoint ? null : cursorDistanceM}
      />
      {model.isReversed && (
        <View style={styles.directionChip}>
          <StatusChip icon="swap-horizontal" label="Reversed" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  directionChip: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SHEET_EDGE_HEIGHT + SPACING.sm,
    pointerEvents: 'none',
  },
});
