import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { RADIUS } from '../tokens';

const LINE_WIDTH = 1.5;
const RING_SIZE = 14;

interface ChartCursorProps {
  x: number;
  y: number;
  /** How far the line extends above the plot. */
  topOverflow: number;
}

/** A vertical line through the plot, which is the parent, with a ring on the profile. */
export function ChartCursor({ x, y, topOverflow }: ChartCursorProps): ReactNode {
  const colors = useColors();
  const ringColors = { backgroundColor: colors.surface, borderColor: colors.primary };
  return (
    <>
      <View
        style={[styles.line, { left: x, top: -topOverflow, backgroundColor: colors.primary }]}
      />
      <View style={[styles.ring, { left: x, top: y }, ringColors]} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', bottom: 0, width: LINE_WIDTH, marginLeft: -LINE_WIDTH / 2 },
  ring: {
    position: 'absolute',
    // Above the waypoint pins, while the line stays below them.
    zIndex: 1,
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    borderRadius: RADIUS.full,
    borderWidth: 3,
  },
});
