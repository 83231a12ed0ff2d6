import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatLength, joinMeasurement } from '@core/format/measurements';
import { THRESHOLD_OPTIONS_M } from '@core/settings/settings';
import { useServices, useSettings, useSettingsStore } from '@state/storeHooks';
import { Icon } from '@ui/components/Icon';
import { ListRow } from '@ui/components/ListRow';
import { Notice } from '@ui/components/Notice';
import { RowDivider } from '@ui/components/RowDivider';
import { SPACING } from '@ui/tokens';

import { TILE_ATTRIBUTION } from './aboutContent';
import { BackgroundAlertsSetting } from './BackgroundAlertsSetting';
import { ChoiceSetting, SwitchSetting } from './SettingRows';
import { SettingsPage } from './SettingsPage';
import { SettingsSection } from './SettingsSection';
import { TestAlertRow } from './TestAlertRow';

const GPS_MODE_OPTIONS = [
  { value: 'precise', label: 'Precise (1 s)' },
  { value: 'saver', label: 'Battery saver (5 s)' },
] as const;

const ORIENTATION_OPTIONS = [
  { value: 'north', label: 'North up' },
  { value: 'heading', label: 'Heading up' },
] as const;

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const STORAGE_ERROR_MESSAGES = {
  unreadable: {
    title: 'Your saved settings cannot be read',
    description: 'These are the defaults. Changing one replaces the saved settings.',
  },
  writeFailed: {
    title: 'Your last change was not saved',
    description: 'It holds until Handrail closes. Free up some space, then change it again.',
  },
};

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  const { appVersion } = useServices();
  const { units } = useSettings();
  const storageError = useSettingsStore((state) => state.storageError);
  const thresholdOptions = THRESHOLD_OPTIONS_M.map((thresholdM) => ({
    value: thresholdM,
    label: joinMeasurement(formatLength(thresholdM, units)),
  }));

  return (
    <SettingsPage title="Settings">
      {storageError && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          style={styles.notice}
          {...STORAGE_ERROR_MESSAGES[storageError]}
        />
      )}
      <SettingsSection title="Off-route alert">
        <ChoiceSetting name="thresholdM" title="Warn me when I stray" options={thresholdOptions} />
        <RowDivider />
        <SwitchSetting name="sound" title="Sound" />
        <RowDivider />
        <SwitchSetting name="vibration" title="Vibration" />
        <RowDivider />
        <BackgroundAlertsSetting />
        <RowDivider />
        <TestAlertRow />
      </SettingsSection>
      <SettingsSection title="Battery">
        <ChoiceSetting name="gpsMode" title="GPS mode" options={GPS_MODE_OPTIONS} />
        <RowDivider />
        <SwitchSetting
          name="keepAwake"
          title="Keep screen on"
          description="While following a route"
        />
      </SettingsSection>
      <SettingsSection title="Map and display">
        <ChoiceSetting
          name="orientation"
          title="Default map orientation"
          options={ORIENTATION_OPTIONS}
        />
        <RowDivider />
        <ChoiceSetting name="units" title="Units" options={UNIT_OPTIONS} />
        <RowDivider />
        <ChoiceSetting name="theme" title="Theme" options={THEME_OPTIONS} />
      </SettingsSection>
      <SettingsSection title="About">
        <ListRow title="Maps by OpenTopoMap" description={TILE_ATTRIBUTION} />
        <RowDivider />
        <ListRow
          title="Privacy and licences"
          trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
          onPress={() => router.navigate('/about')}
        />
        <RowDivider />
        <ListRow title="Version" value={appVersion} />
      </SettingsSection>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg },
});
