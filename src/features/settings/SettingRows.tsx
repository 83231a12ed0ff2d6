import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Settings } from '@core/settings/settings';
import { useSettings, useSettingsStore } from '@state/storeHooks';
import { AppText } from '@ui/components/AppText';
import { SegmentedChoice, type SegmentedChoiceProps } from '@ui/components/SegmentedChoice';
import { SwitchRow } from '@ui/components/SwitchRow';
import { SPACING } from '@ui/tokens';

type ChoiceName = 'thresholdM' | 'gpsMode' | 'orientation' | 'units' | 'theme';

interface ChoiceSettingProps<Name extends ChoiceName> {
  name: Name;
  title: string;
  options: SegmentedChoiceProps<Settings[Name]>['options'];
}

export function ChoiceSetting<Name extends ChoiceName>({
  name,
  title,
  options,
}: ChoiceSettingProps<Name>): ReactNode {
  const settings = useSettings();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <View style={styles.choice}>
      <AppText variant="bodyBold">{title}</AppText>
      <SegmentedChoice
        label={title}
        options={options}
        value={settings[name]}
        onChange={(value) => void updateSettings({ [name]: value })}
      />
    </View>
  );
}

interface SwitchSettingProps {
  name: 'sound' | 'vibration' | 'keepAwake';
  title: string;
  description?: string;
}

export function SwitchSetting({ name, ...rowProps }: SwitchSettingProps): ReactNode {
  const settings = useSettings();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <SwitchRow
      {...rowProps}
      isOn={settings[name]}
      onChange={(isOn) => void updateSettings({ [name]: isOn })}
    />
  );
}

const styles = StyleSheet.create({
  choice: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
});
