import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapButton } from '@ui/components/MapButton';
import { PillButton } from '@ui/components/PillButton';
import { useIsShortWindow } from '@ui/components/useIsShortWindow';
import { SPACING } from '@ui/tokens';

import { PositionSheet } from '../position/PositionSheet';
import type { FollowCamera } from '../useFollowCamera';
import { CompassButton } from './CompassButton';

interface MapControlsProps {
  camera: FollowCamera;
  hasPosition: boolean;
}

/** Fills the visible part of the map. */
export function MapControls({ camera, hasPosition }: MapControlsProps): ReactNode {
  const [isPositionVisible, setIsPositionVisible] = useState(false);
  const isShortWindow = useIsShortWindow();
  const isCentered = hasPosition && !camera.isPannedAway;

  return (
    <View style={styles.area}>
      <CompassButton camera={camera} />
      <View style={[styles.buttons, isShortWindow && styles.buttonRow]}>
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
      {camera.isPannedAway && !isShortWindow && (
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
  area: { flex: 1, padding: SPACING.md, pointerEvents: 'box-none' },
  buttons: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  buttonRow: { flexDirection: 'row-reverse' },
  // It clears the attribution and the chip above it.
  returnButton: {
    position: 'absolute',
    bottom: 64,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
