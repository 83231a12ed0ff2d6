import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, RADIUS, TOUCH_TARGET } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconActionProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A custom drawing, used instead of `icon`. */
  children?: ReactNode;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A round button without a visible label. */
export function IconAction({
  label,
  onPress,
  icon,
  children,
  color = 'onSurface',
  isDisabled = false,
  style,
}: IconActionProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      contentColor={color}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      {icon ? <Icon name={icon} color={color} /> : children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET.minimum,
    height: TOUCH_TARGET.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  disabled: { opacity: 0.4 },
});
