import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { SheetSurface } from '@ui/components/SheetSurface';
import { useColors } from '@ui/theme';

/** Height of the rounded edge that covers the bottom of the map. */
export const SHEET_EDGE_HEIGHT = 20;

interface CollapsingMapProps {
  height: number;
  scrollOffset: SharedValue<number>;
  children: ReactNode;
}

/**
 * Lies over the list's top padding and moves with it, while the map inside moves at half speed.
 * The map is not a child of the list, since a parent scroll view would take its drags.
 */
export function CollapsingMap({ height, scrollOffset, children }: CollapsingMapProps): ReactNode {
  const colors = useColors();
  const containerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.max(scrollOffset.get(), 0) }],
  }));
  const mapStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(scrollOffset.get(), 0) / 2 }],
  }));
  return (
    <Animated.View style={[styles.container, { height }, containerStyle]}>
      <View style={styles.clip}>
        <Animated.View style={[StyleSheet.absoluteFill, mapStyle]}>{children}</Animated.View>
        <SheetSurface style={[styles.sheetEdge, { marginTop: height - SHEET_EDGE_HEIGHT }]} />
      </View>
      <View style={[styles.seam, { backgroundColor: colors.surface }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  clip: { flex: 1, overflow: 'hidden' },
  // Hides the map pixels that show through the antialiased clip edge at a fractional offset.
  seam: { height: 2, marginTop: -1 },
  // Taller than its visible part, since a corner radius is limited by the height.
  sheetEdge: {
    flexShrink: 0,
    height: 2 * SHEET_EDGE_HEIGHT,
    borderTopLeftRadius: SHEET_EDGE_HEIGHT,
    borderTopRightRadius: SHEET_EDGE_HEIGHT,
  },
});
