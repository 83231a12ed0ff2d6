import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fix } from '@core/follow/fix';
import { formatClockTime } from '@core/format/time';
import { useSettings } from '@state/storeHooks';
import { ModalSheet } from '@ui/components/ModalSheet';
import { Notice } from '@ui/components/Notice';
import { StatRow } from '@ui/components/StatRow';
import { useSnackbar } from '@ui/components/useSnackbar';
import { SPACING } from '@ui/tokens';

import { CoordinateCard } from './CoordinateCard';
import { PositionActions } from './PositionActions';
import { formatAccuracy, formatAge, formatAltitude, formatPositionMessage } from './positionTexts';
import { useLatestFix } from './useLatestFix';

const STALE_AGE_MS = 30_000;

interface PositionSheetProps {
  isVisible: boolean;
  onDismiss: () => void;
}

/** Mounts its content only while visible, so that no timer runs otherwise. */
export function PositionSheet({ isVisible, onDismiss }: PositionSheetProps): ReactNode {
  return isVisible && <VisiblePositionSheet onDismiss={onDismiss} />;
}

function VisiblePositionSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { units } = useSettings();
  const { fix, nowMs } = useLatestFix();
  const showSnackbar = useSnackbar();
  return (
    <ModalSheet
      isVisible
      title="My position"
      subtitle="Latitude, then longitude (WGS 84)"
      onDismiss={onDismiss}
      footer={
        fix && (
          <PositionActions message={formatPositionMessage(fix, units)} onFailure={showSnackbar} />
        )
      }
    >
      <View style={styles.content}>
        {fix ? (
          <FixDetails fix={fix} ageMs={nowMs - fix.time} />
        ) : (
          <Notice
            icon="crosshairs-question"
            tone="neutral"
            title="No position yet"
            description="Find a spot with a clear view of the sky. Your coordinates will appear here."
          />
        )}
      </View>
    </ModalSheet>
  );
}

function FixDetails({ fix, ageMs }: { fix: Fix; ageMs: number }): ReactNode {
  const { units } = useSettings();
  return (
    <>
      {ageMs >= STALE_AGE_MS && (
        <Notice
          icon="clock-alert-outline"
          title={`This is where you were at ${formatClockTime(fix.time)}`}
          description="GPS has given no position since. Say so if you pass it on."
        />
      )}
      <CoordinateCard position={fix} />
      <StatRow
        stats={[
          { label: 'Altitude', ...formatAltitude(fix, units) },
          { label: 'Accuracy', ...formatAccuracy(fix, units) },
          { label: 'Updated', ...formatAge(ageMs) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
