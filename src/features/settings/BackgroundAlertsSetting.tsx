import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFollowStore, useServices, useSettings, useSettingsStore } from '@state/storeHooks';
import { Notice } from '@ui/components/Notice';
import { SwitchRow } from '@ui/components/SwitchRow';
import { SPACING } from '@ui/tokens';

export function BackgroundAlertsSetting(): ReactNode {
  const { systemActions } = useServices();
  const { backgroundAlerts } = useSettings();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const enableBackgroundAlerts = useFollowStore((state) => state.enableBackgroundAlerts);
  const isBlocked = useFollowStore((state) => state.notificationAccess !== 'granted');

  return (
    <>
      <SwitchRow
        title="Background alerts"
        description="Notifies you with the screen off"
        isOn={backgroundAlerts}
        onChange={(isOn) =>
          void (isOn ? enableBackgroundAlerts() : updateSettings({ backgroundAlerts: false }))
        }
      />
      {backgroundAlerts && isBlocked && (
        <Notice
          icon="bell-off-outline"
          title="Notifications are not allowed"
          description="Until you allow them, Handrail can warn you only while it is on screen."
          actions={[
            { label: 'Open settings', onPress: () => void systemActions.openAppSettings() },
          ]}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs, marginBottom: SPACING.md },
});
