import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '../theme';
import { SPACING } from '../tokens';
import { AppText } from './AppText';
import { useLayoutWidth } from './useLayoutWidth';

const VALUE_FONT_SIZES = { large: 32, medium: 24, small: 18 };
const UNIT_FONT_SIZE = 14;
/** Advance width of a tabular digit, as a fraction of the font size. */
const DIGIT_WIDTH_EM = 0.63;

/** Spread a Measurement into it: `{ label, ...formatDistance(distanceM, units) }`. */
export interface Stat {
  label: string;
  /** Omitted when the figure is unknown; a dash is shown. */
  value?: string;
  unit?: string;
}

interface StatRowProps {
  stats: Stat[];
  size?: keyof typeof VALUE_FONT_SIZES;
}

/** Returns the largest value font size at which the stat fits `columnWidth` on one line. */
function computeMaxFontSize({ value = '–', unit = '' }: Stat, columnWidth: number): number {
  const unitWidth = unit.length * UNIT_FONT_SIZE * DIGIT_WIDTH_EM;
  return (columnWidth - SPACING.md - unitWidth) / (value.length * DIGIT_WIDTH_EM);
}

/** Figures in equal columns. All share one font size, which shrinks until the longest fits. */
export function StatRow({ stats, size = 'medium' }: StatRowProps): ReactNode {
  const colors = useColors();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [rowWidth, onLayout] = useLayoutWidth(windowWidth);
  const fontSize = Math.floor(
    Math.min(
      VALUE_FONT_SIZES[size] * fontScale,
      ...stats.map((stat) => computeMaxFontSize(stat, rowWidth / stats.length)),
    ),
  );
  const lineHeight = Math.round(fontSize * 1.2);

  return (
    <View style={styles.row} onLayout={onLayout}>
      {stats.map(({ label, value, unit }, index) => (
        <View
          key={label}
          accessible
          aria-label={[`${label}:`, value ?? 'unknown', unit].join(' ').trim()}
          style={[
            styles.column,
            index > 0 && styles.divided,
            { borderColor: colors.outlineVariant },
          ]}
        >
          <AppText
            variant="title"
            allowFontScaling={false}
            numberOfLines={1}
            style={{ fontSize, lineHeight, height: lineHeight }}
          >
            {value ?? '–'}
            {unit !== undefined && (
              <AppText
                variant="captionBold"
                allowFontScaling={false}
                style={{ lineHeight }}
              >{` ${unit}`}</AppText>
            )}
          </AppText>
          <AppText
            variant="label"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  divided: { borderLeftWidth: 1 },
  label: { textAlign: 'center' },
});
