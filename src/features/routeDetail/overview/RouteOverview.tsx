import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteModel } from '@core/route/routeModel';
import type { Route } from '@core/route/types';
import { selectMapAvailability } from '@state/offlineMaps/selectors';
import { useOfflineMapStore, useSettings } from '@state/storeHooks';
import { ElevationChart } from '@ui/chart/ElevationChart';
import { AppText } from '@ui/components/AppText';
import { MapAvailabilityChip } from '@ui/components/MapAvailabilityChip';
import { SPACING } from '@ui/tokens';

import type { RouteItem } from '../routeItems';
import type { RouteSelection } from '../useRouteSelection';
import { EmptyChart } from './EmptyChart';
import { RouteStats } from './RouteStats';
import { SelectedItemCard } from './SelectedItemCard';

/** Shared by the route's and the selected item's figures, so that the chart does not move. */
const FIGURES_HEIGHT = 96;

interface RouteOverviewProps {
  route: Route;
  model: RouteModel;
  items: RouteItem[];
  selection: RouteSelection;
}

/** The name, the figures of the route or of the selected item, and the chart. */
export function RouteOverview({ route, model, items, selection }: RouteOverviewProps): ReactNode {
  const { units } = useSettings();
  const availability = useOfflineMapStore((state) => selectMapAvailability(state, route.id));
  const { selectedItem, cursorDistanceM, selectItem, moveCursor } = selection;
  return (
    <View style={styles.overview}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.title}>
          {route.name}
        </AppText>
        <MapAvailabilityChip availability={availability} />
      </View>
      <View style={styles.figures}>
        {selectedItem ? (
          <SelectedItemCard item={selectedItem} items={items} model={model} onSelect={selectItem} />
        ) : (
          <RouteStats route={route} model={model} />
        )}
      </View>
      {model.profile ? (
        <ElevationChart
          profile={model.profile}
          waypointPasses={model.waypointPasses}
          units={units}
          highlightedClimb={selectedItem?.kind === 'climb' ? selectedItem.climb : null}
          cursorDistanceM={cursorDistanceM}
          onCursorChange={moveCursor}
        />
      ) : (
        <EmptyChart reason={route.hasElevation ? 'noLength' : 'noElevation'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  title: { flex: 1, fontSize: 20, lineHeight: 26 },
  figures: { minHeight: FIGURES_HEIGHT },
});
