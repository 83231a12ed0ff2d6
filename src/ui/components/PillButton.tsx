import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useColors } from '../theme';
import { type ColorName, RADIUS, SPACING, TOUCH_TARGET } from '../tokens';
import type { TextVariant } from '../typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useSingleTap } from './useSingleTap';

const VARIANT_COLORS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  tonal: { fill: 'surfaceVariant', border: 'outlineVariant', content: 'onSurface' },
  destructive: { fill: 'alert', border: 'alert', content: 'onAlert' },
  filledOnAlert: { fill: 'onAlert', border: 'onAlert', content: 'alert' },
  outlinedOnAlert: { fill: 'alert', border: 'onAlert', content: 'onAlert' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  /** Uses the minimum touch target height and a smaller label. */
  isCompact?: boolean;
  labelVariant?: TextVariant;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  labelVariant = isCompact ? 'bodyBold' : 'heading',
  isDisabled = false,
  isBusy = false,
  style,
}: PillButtonProps): ReactNode {
  const colors = useColors();
  const tapHandlers = useSingleTap(onPress);
  const { fill, border, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      contentColor={content}
      {...tapHandlers}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={22} color={content} />}
      <AppText variant={labelVariant} color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET.primary,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET.minimum, paddingHorizontal: SPACING.md },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: 'center' },
});
