import { useRouter } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { formatDistance, joinMeasurement } from '@core/format/measurements';
import { formatGain, joinDetails } from '@core/format/routeTexts';
import type { Route } from '@core/route/types';
import type { Units } from '@core/settings/settings';
import { selectMapAvailability } from '@state/offlineMaps/selectors';
import { useOfflineMapStore, useSettingsStore } from '@state/storeHooks';
import { useRouteActions } from '@state/useRouteActions';
import { IconAction } from '@ui/components/IconAction';
import { MAP_AVAILABILITY_CHIPS } from '@ui/components/MapAvailabilityChip';
import { RouteSummary, SUMMARY_TEXT_INSET } from '@ui/components/RouteSummary';
import { Touchable } from '@ui/components/Touchable';
import { RouteActionDialogs, type RouteDialogName } from '@ui/routeDialogs/RouteActionDialogs';
import { SPACING, TOUCH_TARGET } from '@ui/tokens';

function formatRouteFigures(route: Route, units: Units): string {
  const distance = joinMeasurement(formatDistance(route.distanceM, units));
  const ascentM = route.isReversed ? route.descentM : route.ascentM;
  return joinDetails([distance, ascentM === null ? null : formatGain(ascentM, units)]);
}

export const RouteRow = memo(function RouteRow({ route }: { route: Route }): ReactNode {
  const router = useRouter();
  const units = useSettingsStore((state) => state.settings.units);
  const availability = useOfflineMapStore((state) => selectMapAvailability(state, route.id));
  const routeActions = useRouteActions(route.id);
  const [openDialog, setOpenDialog] = useState<RouteDialogName | null>(null);
  const openMenu = (): void => setOpenDialog('menu');

  return (
    <View style={styles.container}>
      <Touchable
        onPress={() => router.navigate(`/routes/${route.id}`)}
        onLongPress={openMenu}
        style={styles.row}
      >
        <RouteSummary
          name={route.name}
          figures={formatRouteFigures(route, units)}
          chip={MAP_AVAILABILITY_CHIPS[availability]}
          isoTimestamp={route.importedAt}
          thumbnailPoints={route.thumbnailPoints}
          isReversed={route.isReversed}
        />
      </Touchable>
      <IconAction
        icon="dots-vertical"
        color="onSurfaceVariant"
        label={`Options for ${route.name}`}
        onPress={openMenu}
        style={styles.menuButton}
      />
      <Divider bold style={styles.divider} />
      <RouteActionDialogs
        routeName={route.name}
        openDialog={openDialog}
        onOpenDialogChange={setOpenDialog}
        {...routeActions}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  row: { paddingLeft: SPACING.lg, paddingRight: TOUCH_TARGET.minimum, paddingVertical: 10 },
  menuButton: { position: 'absolute', right: SPACING.xs },
  divider: { marginLeft: SPACING.lg + SUMMARY_TEXT_INSET },
});
