import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartScale } from '@core/chart/chartScale';
import { type Climb, getClimbEndM } from '@core/route/climbs';

import { useColors } from '../theme';
import { SPACING } from '../tokens';

/** Keeps a short climb visible on a long trek. */
const MIN_WIDTH = 4;

/** Fades the plot, which is the parent, on both sides of `climb`, and underlines the climb. */
export function ChartHighlight({ climb, scale }: { climb: Climb; scale: ChartScale }): ReactNode {
  const colors = useColors();
  const startX = scale.getX(climb.startDistanceM);
  const width = Math.max(Math.round(scale.getX(getClimbEndM(climb)) - startX), MIN_WIDTH);
  return (
    <View style={styles.highlight}>
      <View style={[styles.mask, { width: startX, backgroundColor: colors.surface }]} />
      <View
        testID="chart-highlight"
        style={[styles.range, { width, borderColor: colors.primary }]}
      />
      <View style={[styles.mask, styles.endMask, { backgroundColor: colors.surface }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    top: -SPACING.xs,
    bottom: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
  },
  mask: { opacity: 0.7 },
  endMask: { flex: 1 },
  range: { borderBottomWidth: 3 },
});
