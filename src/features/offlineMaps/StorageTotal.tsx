import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatByteSize, joinMeasurement } from '@core/format/measurements';
import { formatCount } from '@core/format/numbers';
import { useOfflineMapStore } from '@state/storeHooks';
import { AppText } from '@ui/components/AppText';
import { SPACING } from '@ui/tokens';

export function StorageTotal(): ReactNode {
  const totalBytes = useOfflineMapStore((state) => state.storageUsage?.totalBytes);
  const hasViewCache = useOfflineMapStore((state) => (state.storageUsage?.viewCacheBytes ?? 0) > 0);
  const areaCount = useOfflineMapStore(
    ({ areas, unreadableAreaIds }) => areas.length + unreadableAreaIds.length,
  );
  // Counts shared tiles twice and omits the view cache, so it serves only until the measurement.
  const estimatedBytes = useOfflineMapStore(({ areas }) =>
    areas.reduce((sumBytes, area) => sumBytes + area.bytes, 0),
  );
  const size = joinMeasurement(formatByteSize(totalBytes ?? estimatedBytes));
  const total = totalBytes === undefined ? `About ${size}` : size;
  const caption = `used by ${formatCount(areaCount, 'map')}${hasViewCache ? ' and viewed tiles' : ''}`;
  return (
    <View accessible aria-label={`${total} ${caption}`} style={styles.total}>
      <AppText variant="display">{total}</AppText>
      <AppText color="onSurfaceVariant">{caption}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
