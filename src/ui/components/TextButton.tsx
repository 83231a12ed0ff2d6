import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS, SPACING, TOUCH_TARGET } from '../tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'onSurface',
  accessibilityLabel = label,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      contentColor={color}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="bodyBold" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.xl,
  },
  label: { flexShrink: 1 },
});
