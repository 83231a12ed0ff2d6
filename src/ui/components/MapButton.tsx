import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors, useFloatingShadow } from '../theme';
import { RADIUS, TOUCH_TARGET } from '../tokens';
import { IconAction, type IconActionProps } from './IconAction';

interface MapButtonProps extends Omit<IconActionProps, 'color'> {
  isActive?: boolean;
}

/** A dark round control that floats over the map. */
export function MapButton({ isActive = false, style, ...actionProps }: MapButtonProps): ReactNode {
  const colors = useColors();
  const shadow = useFloatingShadow();
  return (
    <View style={[styles.surface, shadow, { backgroundColor: colors.mapControl }, style]}>
      <IconAction color={isActive ? 'onMapControlActive' : 'onMapControl'} {...actionProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { width: TOUCH_TARGET.minimum, height: TOUCH_TARGET.minimum, borderRadius: RADIUS.full },
});
