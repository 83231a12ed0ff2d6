import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteModel } from '@core/route/routeModel';
import type { Route } from '@core/route/types';
import { useSettings } from '@state/storeHooks';
import { ElevationChart } from '@ui/chart/ElevationChart';
import { useIsShortWindow } from '@ui/components/useIsShortWindow';
import { SPACING } from '@ui/tokens';

import type { RouteItem } from '../routeItems';
import type { RouteSelection } from '../useRouteSelection';
import { EmptyChart } from './EmptyChart';
import { RouteStats } from './RouteStats';
import { RouteTitle } from './RouteTitle';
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
  const { selectedItem, cursorDistanceM, selectItem, moveCursor } = selection;
  // On a short screen, the map needs the title's room to show the selected item.
  const isTitleHidden = useIsShortWindow() && selectedItem !== null;
  return (
    <View style={styles.overview}>
      {!isTitleHidden && <RouteTitle route={route} />}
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
  figures: { minHeight: FIGURES_HEIGHT },
});
