import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RouteModel } from '@core/route/routeModel';
import { computeWaypointBounds } from '@core/route/waypoints';
import { RouteMap } from '@map/RouteMap';
import { StatusChip } from '@ui/components/StatusChip';
import { SPACING } from '@ui/tokens';

import { SHEET_EDGE_HEIGHT } from './layout/CollapsingMap';
import type { RouteSelection } from './useRouteSelection';

interface DetailMapProps {
  model: RouteModel;
  selection: RouteSelection;
}

/** Fits the selected climb or waypoint, else the whole route. */
export function DetailMap({
  model,
  selection: { selectedItem, cursorDistanceM },
}: DetailMapProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const padding = useMemo(() => ({ top, bottom: SHEET_EDGE_HEIGHT }), [top]);
  const waypoint = selectedItem?.kind === 'waypoint' ? selectedItem.waypoint : undefined;
  const waypointBounds = useMemo(() => waypoint && computeWaypointBounds(waypoint), [waypoint]);
  return (
    <>
      <RouteMap
        model={model}
        padding={padding}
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
