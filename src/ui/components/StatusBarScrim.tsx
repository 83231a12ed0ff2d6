import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../tokens';
import { VerticalGradient } from './VerticalGradient';

/** Keeps the status bar legible over a map. */
export function StatusBarScrim(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.scrim, { height: insets.top + SPACING.xl }]}>
      <VerticalGradient color="surface" opacities={[0.92, 0.68, 0]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
