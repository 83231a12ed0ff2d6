import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@core/math';

import { AppText } from '../components/AppText';
import { useLayoutWidth } from '../components/useLayoutWidth';
import { useColors } from '../theme';
import { RADIUS, SPACING } from '../tokens';

const TYPICAL_WIDTH = 176;

interface ChartReadoutProps {
  text: string;
  centerX: number;
  parentWidth: number;
}

/** A pill that is centered on `centerX` as far as the parent's edges allow. */
export function ChartReadout({ text, centerX, parentWidth }: ChartReadoutProps): ReactNode {
  const colors = useColors();
  const [width, handleLayout] = useLayoutWidth(TYPICAL_WIDTH);
  const translateX = clamp(centerX - width / 2, 0, parentWidth - width);
  return (
    <View
      onLayout={handleLayout}
      style={[styles.readout, { backgroundColor: colors.primary, transform: [{ translateX }] }]}
    >
      <AppText
        variant="captionBold"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flex: 1,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
  },
});
