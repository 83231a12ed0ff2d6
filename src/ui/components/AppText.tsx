import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '../theme';
import type { ColorName } from '../tokens';
import { TEXT_STYLES, type TextVariant } from '../typography';

/** Beyond this scale the panels of Follow would cover the map. */
const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
