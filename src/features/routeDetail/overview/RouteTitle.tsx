import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route } from '@core/route/types';
import { selectMapAvailability } from '@state/offlineMaps/selectors';
import { useOfflineMapStore } from '@state/storeHooks';
import { AppText } from '@ui/components/AppText';
import { MapAvailabilityChip } from '@ui/components/MapAvailabilityChip';
import { SPACING } from '@ui/tokens';

/** About two lines. A longer name is set smaller rather than cut off. */
const MAX_LARGE_NAME_LENGTH = 40;

export function RouteTitle({ route }: { route: Route }): ReactNode {
  const availability = useOfflineMapStore((state) => selectMapAvailability(state, route.id));
  const nameStyle = route.name.length > MAX_LARGE_NAME_LENGTH ? styles.smallName : styles.largeName;
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="title" style={nameStyle}>
        {route.name}
      </AppText>
      <MapAvailabilityChip availability={availability} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  largeName: { flex: 1, fontSize: 20, lineHeight: 26 },
  smallName: { flex: 1, fontSize: 17, lineHeight: 22 },
});
