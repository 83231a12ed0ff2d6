import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapButton } from '@ui/components/MapButton';
import { PillButton } from '@ui/components/PillButton';
import { SPACING, TOUCH_TARGET } from '@ui/tokens';

import { PositionSheet } from '../position/PositionSheet';
import type { FollowCamera } from '../useFollowCamera';
import { useIsShortWindow } from '@ui/components/useIsShortWindow';
import { CompassButton } from './CompassButton';

interface MapControlsProps {
  camera: FollowCamera;
  hasPosition: boolean;
  /** Centered between the compass and the buttons. */
  children: ReactNode;
}

/** Fills the visible part of the map, and keeps the expanded panel from covering all of it. */
export function MapControls({ camera, hasPosition, children }: MapControlsProps): ReactNode {
  const [isPositionVisible, setIsPositionVisible] = useState(false);
  const isShortWindow = useIsShortWindow();
  const isCentered = hasPosition && !camera.isPannedAway;

  return (
    <View style={[styles.area, isShortWindow && styles.shortArea]}>
      <View style={styles.row}>
        <View style={styles.column}>
          <CompassButton camera={camera} />
        </View>
        <View style={styles.middle}>{children}</View>
        <View style={styles.column}>
          <MapButton
            label="Recenter"
            icon={isCentered ? 'crosshairs-gps' : 'crosshairs'}
            isActive={isCentered}
            isDisabled={!hasPosition}
            onPress={camera.recenterMap}
          />
          <MapButton
            label="My position"
            icon="map-marker-radius-outline"
            onPress={() => setIsPositionVisible(true)}
          />
        </View>
      </View>
      {camera.isPannedAway && (
        <PillButton
          isCompact
          label="Back to me"
          icon="crosshairs-gps"
          onPress={camera.recenterMap}
          style={styles.returnButton}
        />
      )}
      <PositionSheet isVisible={isPositionVisible} onDismiss={() => setIsPositionVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 200, pointerEvents: 'box-none' },
  shortArea: { minHeight: 0 },
  row: {
    flexDirection: 'row',
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  column: { width: TOUCH_TARGET.minimum, gap: SPACING.sm, pointerEvents: 'box-none' },
  middle: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  // It clears the attribution and the chip above it.
  returnButton: {
    position: 'absolute',
    bottom: 64,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
