import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FollowSession } from '@core/follow/session';
import { formatProximity, joinMeasurement } from '@core/format/measurements';
import type { Units } from '@core/settings/settings';
import { useFollowStore, useSettings } from '@state/storeHooks';
import { StatusChip, type StatusChipProps } from '@ui/components/StatusChip';
import { SPACING } from '@ui/tokens';

function describeSignal({ lastFix, signal }: FollowSession, units: Units): StatusChipProps {
  if (!lastFix) return { icon: 'crosshairs-question', label: 'No position yet' };
  if (signal === 'none') return { icon: 'crosshairs-off', label: 'No GPS', tone: 'warning' };

  const accuracy = `±${joinMeasurement(formatProximity(lastFix.accuracyM, units))}`;
  if (signal === 'good') return { icon: 'crosshairs-gps', label: accuracy };
  const label = Number.isFinite(lastFix.accuracyM) ? `Weak GPS · ${accuracy}` : 'Weak GPS';
  return { icon: 'crosshairs-question', label, tone: 'warning' };
}

export function StatusChips({ session }: { session: FollowSession }): ReactNode {
  const { units, sound, vibration } = useSettings();
  const hasBackgroundAlerts = useFollowStore((state) => state.backgroundAlertStatus === 'active');

  return (
    <View style={styles.chips}>
      {session.state === 'onRoute' && (
        <StatusChip icon="check-circle" label="On route" tone="success" />
      )}
      <StatusChip {...describeSignal(session, units)} />
      {hasBackgroundAlerts && <StatusChip icon="bell-ring-outline" label="Background alerts" />}
      {!sound && !vibration && (
        <StatusChip icon="volume-off" label="Alerts are silent" tone="warning" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: SPACING.sm },
});
