import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatByteSize, joinMeasurement } from '@core/format/measurements';
import { useOfflineMapStore } from '@state/storeHooks';
import { Card } from '@ui/components/Card';
import { ListRow } from '@ui/components/ListRow';
import { TextButton } from '@ui/components/TextButton';
import { useSnackbar } from '@ui/components/useSnackbar';
import { SPACING } from '@ui/tokens';

/** Accounts for the part of the total that belongs to no saved map. */
export function ViewCacheRow(): ReactNode {
  const sizeBytes = useOfflineMapStore((state) => state.storageUsage?.viewCacheBytes ?? 0);
  const clearViewCache = useOfflineMapStore((state) => state.clearViewCache);
  const showSnackbar = useSnackbar();

  async function clearTiles(): Promise<void> {
    const result = await clearViewCache();
    if (!result.ok) showSnackbar('The tiles could not be cleared. Try again.');
  }

  if (sizeBytes === 0) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="history"
        title="Recently viewed"
        description={`${joinMeasurement(formatByteSize(sizeBytes))} outside saved maps`}
        style={styles.row}
      />
      <TextButton
        label="Clear"
        accessibilityLabel="Clear recently viewed tiles"
        onPress={() => void clearTiles()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  row: { flex: 1, paddingLeft: SPACING.md, paddingRight: 0 },
});
