import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OfflineArea } from '@core/tiles/types';
import { useAreaCommands } from '@state/offlineMaps/useAreaCommands';
import { useOfflineMapStore } from '@state/storeHooks';
import { DeleteDialog } from '@ui/components/DeleteDialog';
import { TextButton } from '@ui/components/TextButton';
import { useSnackbar } from '@ui/components/useSnackbar';
import { OFFLINE_MESSAGE } from '@ui/offlineArea/areaMessages';
import { createDownloadAction, type DownloadAction } from '@ui/offlineArea/downloadAction';
import { SPACING } from '@ui/tokens';

export function AreaCardActions({ area }: { area: OfflineArea }): ReactNode {
  const commands = useAreaCommands();
  const isOnline = useOfflineMapStore((state) => state.isOnline);
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  const refreshAction: DownloadAction = {
    label: 'Re-download',
    icon: 'refresh',
    onPress: () => (isOnline ? void commands.startRefresh(area.id) : showSnackbar(OFFLINE_MESSAGE)),
  };
  const action = area.status === 'complete' ? refreshAction : createDownloadAction(area, commands);

  return (
    <View style={styles.actions}>
      <TextButton {...action} accessibilityLabel={`${action.label}: ${area.routeName}`} />
      {area.refreshStartedAt === null ? (
        <TextButton
          label="Delete"
          accessibilityLabel={`Delete: ${area.routeName}`}
          icon="trash-can-outline"
          color="error"
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <TextButton
          label="Cancel"
          accessibilityLabel={`Cancel: ${area.routeName}`}
          icon="close"
          onPress={() => void commands.cancelRefresh(area.id)}
        />
      )}
      {isConfirming && (
        <DeleteDialog
          kind="map"
          title="Delete this map?"
          description={`The map of “${area.routeName}” will no longer work offline. Your routes and your other maps stay.`}
          confirmLabel="Delete map"
          performDeletion={async () => (await commands.deleteArea(area.id)).ok}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xs,
  },
});
