import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { RADIUS } from '../tokens';

const DOT_SIZE = 14;

interface ChartCursorProps {
  x: number;
  y: number;
  /** How far the line extends above the plot. */
  topOverflow: number;
}

/** A vertical line through the plot, which is the parent, with a ring on the profile. */
export function ChartCursor({ x, y, topOverflow }: ChartCursorProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.cursor, { left: x - DOT_SIZE / 2 }]}>
      <View style={[styles.line, { marginTop: -topOverflow, backgroundColor: colors.primary }]} />
      <View
        style={[
          styles.dot,
          { top: y - DOT_SIZE / 2, backgroundColor: colors.surface, borderColor: colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', top: 0, bottom: 0, width: DOT_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 1.5 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 3,
  },
});
