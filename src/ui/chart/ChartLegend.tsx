import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LENGTH_UNITS } from '@core/format/measurements';
import { formatGrade } from '@core/format/numbers';
import { MIN_GRADES } from '@core/route/gradeClass';
import type { Units } from '@core/settings/settings';

import { useColors } from '../theme';
import { SPACING } from '../tokens';
import { ChartLabel } from './ChartLabel';
import { GRADE_COLORS } from './gradeColors';

const STEEP_CLASSES = ['medium', 'high'] as const;

/** The title of the elevation axis, and the key to the grade colors. */
export function ChartLegend({ units }: { units: Units }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.legend}>
      <ChartLabel
        style={styles.axisTitle}
      >{`Elevation (${LENGTH_UNITS[units].symbol})`}</ChartLabel>
      <ChartLabel>Uphill</ChartLabel>
      {STEEP_CLASSES.map((gradeClass) => (
        <View key={gradeClass} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colors[GRADE_COLORS[gradeClass]] }]} />
          <ChartLabel>{`${formatGrade(MIN_GRADES[gradeClass])}+`}</ChartLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  axisTitle: { flex: 1 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
