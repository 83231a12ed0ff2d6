import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { RADIUS, SPACING, type Tone, TONE_COLORS } from '../tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusChipProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  numberOfLines?: number;
}

/** A small, non-interactive state indicator. The neutral tone is outlined; the others are filled. */
export function StatusChip({
  label,
  icon,
  tone = 'neutral',
  numberOfLines,
}: StatusChipProps): ReactNode {
  const colors = useColors();
  const { container, content } = TONE_COLORS[tone];
  const surfaceStyle =
    tone === 'neutral'
      ? { backgroundColor: colors.surface, borderColor: colors.outlineVariant }
      : { backgroundColor: colors[container], borderColor: colors[container] };
  return (
    <View style={[styles.chip, surfaceStyle]}>
      <Icon name={icon} size={16} color={content} />
      <AppText
        variant="captionBold"
        color={content}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 26,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 6,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
