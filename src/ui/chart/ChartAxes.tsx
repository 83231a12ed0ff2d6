import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createAxisTicks } from '@core/chart/axisTicks';
import type { ChartScale } from '@core/chart/chartScale';
import { DISTANCE_UNITS, LENGTH_UNITS } from '@core/format/measurements';
import type { Units } from '@core/settings/settings';

import { useColors } from '../theme';
import { SPACING } from '../tokens';
import { ChartLabel } from './ChartLabel';

/** Room to the left of the plot for the longest elevation label: "8,000" or "20,000". */
export const ELEVATION_AXIS_WIDTHS: Record<Units, number> = { metric: 40, imperial: 48 };
export const DISTANCE_AXIS_HEIGHT = 24;

const MAX_ELEVATION_STEP_COUNT = 5;
const GRID_ROW_HEIGHT = 24;
const DISTANCE_LABEL_WIDTH = 64;
const MIN_DISTANCE_TICK_SPACING = 52;

interface ChartAxesProps {
  scale: ChartScale;
  units: Units;
}

/** Grid lines inside the parent, which is the plot, and labels to its left and below it. */
export const ChartAxes = memo(function ChartAxes(props: ChartAxesProps): ReactNode {
  return (
    <>
      <ElevationAxis {...props} />
      <DistanceAxis {...props} />
    </>
  );
});

function ElevationAxis({ scale, units }: ChartAxesProps): ReactNode {
  const colors = useColors();
  const ticks = createAxisTicks(
    [scale.bottomElevationM, scale.topElevationM],
    LENGTH_UNITS[units],
    MAX_ELEVATION_STEP_COUNT,
  );
  // Enlarged text may reach into the screen's margin.
  const labelWidth = ELEVATION_AXIS_WIDTHS[units] + SPACING.sm;
  return ticks.map(({ valueM, label }) => (
    <View
      key={label}
      style={[styles.gridRow, { left: -labelWidth, top: scale.getY(valueM) - GRID_ROW_HEIGHT / 2 }]}
    >
      <ChartLabel style={[styles.elevationLabel, { width: labelWidth }]}>{label}</ChartLabel>
      <View style={[styles.gridLine, { backgroundColor: colors.outlineVariant }]} />
    </View>
  ));
}

function DistanceAxis({ scale, units }: ChartAxesProps): ReactNode {
  const colors = useColors();
  const unit = DISTANCE_UNITS[units];
  const ticks = createAxisTicks([0, scale.distanceM], unit, scale.width / MIN_DISTANCE_TICK_SPACING)
    // A label at the very end would be cut off by the edge of the screen.
    .filter(({ valueM }) => scale.getX(valueM) <= scale.width - SPACING.md);
  return ticks.map(({ valueM, label }, index) => (
    <View
      key={label}
      style={[styles.distanceTick, { left: scale.getX(valueM) - DISTANCE_LABEL_WIDTH / 2 }]}
    >
      <View style={[styles.tickMark, { backgroundColor: colors.outline }]} />
      <ChartLabel>{index === ticks.length - 1 ? `${label} ${unit.symbol}` : label}</ChartLabel>
    </View>
  ));
}

const styles = StyleSheet.create({
  gridRow: {
    position: 'absolute',
    right: 0,
    height: GRID_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  elevationLabel: { paddingRight: 6, textAlign: 'right' },
  gridLine: { flex: 1, height: 1, opacity: 0.7 },
  distanceTick: {
    position: 'absolute',
    top: '100%',
    width: DISTANCE_LABEL_WIDTH,
    alignItems: 'center',
  },
  tickMark: { width: 1, height: SPACING.xs, marginBottom: 1 },
});
