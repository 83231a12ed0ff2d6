import type { ReactNode } from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { type ColorName, SPACING, TOUCH_TARGET } from '../tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** A 28 dp drawing, used instead of `icon`. */
  leading?: ReactNode;
  /** Bold text at the trailing edge. */
  value?: string;
  trailing?: ReactNode;
  color?: ColorName;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A row with its own horizontal padding, so that press feedback spans the full width. */
export function ListRow({
  title,
  description,
  icon,
  leading,
  value,
  trailing,
  color = 'onSurface',
  onPress,
  style,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} size={28} color={color} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyBold" color={color}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && <AppText variant="bodyBold">{value}</AppText>}
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={[styles.row, style]} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={[styles.row, style]} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
