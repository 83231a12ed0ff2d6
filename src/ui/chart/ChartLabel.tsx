import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { AppText } from '../components/AppText';

/** Axis and legend text. It scales little, since the plot around it has a fixed size. */
export function ChartLabel({ style, children }: Pick<TextProps, 'style' | 'children'>): ReactNode {
  return (
    <AppText
      variant="caption"
      color="onSurfaceVariant"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 12, lineHeight: 16 },
});
