import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.secondary : colors.outline }]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.onSecondary }, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.full },
});
