import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FollowSession } from '@core/follow/session';
import { formatProximity, joinMeasurement } from '@core/format/measurements';
import type { Units } from '@core/settings/settings';
import { useFollowStore, useSettings } from '@state/storeHooks';
import { StatusChip, type StatusChipProps } from '@ui/components/StatusChip';
import { Touchable } from '@ui/components/Touchable';
import { RADIUS, SPACING } from '@ui/tokens';

import { BANNER_MESSAGES } from '../banners/bannerMessages';
import { useIsNarrowWindow } from '../useIsNarrowWindow';

const WARNING_LABEL = BANNER_MESSAGES.backgroundOffer.title;

/** Extends a 26 dp chip to a 48 dp touch target. */
const TARGET_INSET = 11;

function describeSignal({ lastFix, signal }: FollowSession, units: Units): StatusChipProps {
  if (!lastFix) return { icon: 'crosshairs-question', label: 'No position yet' };
  if (signal === 'none') return { icon: 'crosshairs-off', label: 'No GPS', tone: 'warning' };

  const accuracy = `±${joinMeasurement(formatProximity(lastFix.accuracyM, units))}`;
  if (signal === 'good') return { icon: 'crosshairs-gps', label: accuracy };
  const label = Number.isFinite(lastFix.accuracyM) ? `Weak GPS · ${accuracy}` : 'Weak GPS';
  return { icon: 'crosshairs-question', label, tone: 'warning' };
}

interface StatusChipsProps {
  session: FollowSession;
  /** The offer has the same words as the warning chip, which is then left out. */
  isOfferVisible: boolean;
  onRequestBackgroundAlerts: () => void;
}

export function StatusChips({
  session,
  isOfferVisible,
  onRequestBackgroundAlerts,
}: StatusChipsProps): ReactNode {
  const { units, sound, vibration } = useSettings();
  const status = useFollowStore((state) => state.backgroundAlertStatus);
  const isNarrowWindow = useIsNarrowWindow();
  const isSilent = !sound && !vibration;
  const hasWarning = status !== 'active' && status !== 'starting' && !isOfferVisible;
  // Neutral chips are omitted or truncated, because a second line would move the panel and the map.
  const hasSignalChip = session.signal !== 'good' || (!hasWarning && !isNarrowWindow);
  const hasActiveChip = status === 'active' && session.signal !== 'weak' && !isSilent;

  return (
    <View style={styles.chips}>
      {session.state === 'onRoute' && !session.isNearGap && (
        <StatusChip icon="check-circle" label="On route" tone="success" />
      )}
      {hasSignalChip && <StatusChip {...describeSignal(session, units)} />}
      {hasActiveChip && (
        <View style={styles.remainingWidth}>
          <StatusChip icon="bell-ring-outline" label="Background alerts" numberOfLines={1} />
        </View>
      )}
      {hasWarning && (
        <Touchable
          aria-label={WARNING_LABEL}
          onPress={() => onRequestBackgroundAlerts()}
          style={styles.warningTarget}
        >
          <StatusChip icon="bell-off-outline" label={WARNING_LABEL} tone="warning" />
        </Touchable>
      )}
      {isSilent && <StatusChip icon="volume-off" label="Alerts are silent" tone="warning" />}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    paddingVertical: TARGET_INSET,
  },
  remainingWidth: { flex: 1, alignItems: 'flex-start' },
  warningTarget: {
    maxWidth: '100%',
    marginVertical: -TARGET_INSET,
    paddingVertical: TARGET_INSET,
    borderRadius: RADIUS.lg,
  },
});
