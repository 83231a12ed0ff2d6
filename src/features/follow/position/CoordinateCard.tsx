import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDecimalDegrees, formatDegreesMinutesSeconds } from '@core/format/coordinates';
import type { LatLon } from '@core/geo/types';
import { AppText } from '@ui/components/AppText';
import { Card } from '@ui/components/Card';
import { RowDivider } from '@ui/components/RowDivider';
import { useColors } from '@ui/theme';
import { SPACING } from '@ui/tokens';

/** At this scale the longest longitude still fits one line of a 320 dp screen. */
const MAX_DECIMAL_FONT_SCALE = 1.15;

/** Both notations, each kept together so that they are not mixed when read aloud. */
export function CoordinateCard({ position }: { position: LatLon }): ReactNode {
  const decimal = formatDecimalDegrees(position);
  const sexagesimal = formatDegreesMinutesSeconds(position);
  return (
    <Card style={{ backgroundColor: useColors().background }}>
      <View accessible style={styles.notation}>
        <AppText variant="label" color="onSurfaceVariant">
          Decimal degrees
        </AppText>
        <AppText variant="display" maxFontSizeMultiplier={MAX_DECIMAL_FONT_SCALE}>
          {`${decimal.lat}\n${decimal.lon}`}
        </AppText>
      </View>
      <RowDivider />
      <View accessible style={styles.notation}>
        <AppText variant="label" color="onSurfaceVariant">
          Degrees, minutes, seconds
        </AppText>
        <AppText variant="title" maxFontSizeMultiplier={1.3}>
          {`${sexagesimal.lat}\n${sexagesimal.lon}`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notation: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
