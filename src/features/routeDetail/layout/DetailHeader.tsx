import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconAction } from '@ui/components/IconAction';
import { MapButton } from '@ui/components/MapButton';
import { SCREEN_HEADER_HEIGHT, ScreenHeader } from '@ui/components/ScreenHeader';
import { StatusBarScrim } from '@ui/components/StatusBarScrim';
import { useGoBack } from '@ui/components/useGoBack';
import { useColors } from '@ui/theme';
import { SPACING } from '@ui/tokens';

/** Scroll distance over which the bar's background fades in. */
const FADE_DISTANCE = 64;

interface DetailHeaderProps {
  title: string;
  mapHeight: number;
  scrollOffset: SharedValue<number>;
  onOpenMenu: () => void;
}

/** Round buttons over the map, which become a title bar once the route's name has scrolled away. */
export function DetailHeader({
  title,
  mapHeight,
  scrollOffset,
  onOpenMenu,
}: DetailHeaderProps): ReactNode {
  const colors = useColors();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const mapHiddenOffset = mapHeight - insets.top - SCREEN_HEADER_HEIGHT;
  const nameHiddenOffset = mapHiddenOffset + SPACING.lg;

  useAnimatedReaction(
    () => scrollOffset.get() > nameHiddenOffset,
    (isNameHidden, wasNameHidden) => {
      if (isNameHidden !== wasNameHidden) scheduleOnRN(setIsCollapsed, isNameHidden);
    },
  );
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(mapHiddenOffset - scrollOffset.get(), [0, FADE_DISTANCE], [1, 0], 'clamp'),
  }));

  const menuProps = { icon: 'dots-vertical', label: 'Route options', onPress: onOpenMenu } as const;
  return (
    <View style={[styles.header, isCollapsed && styles.collapsed]}>
      <StatusBarScrim />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          backgroundStyle,
        ]}
      />
      {isCollapsed ? (
        <ScreenHeader title={title} onBack={goBack}>
          <IconAction {...menuProps} />
        </ScreenHeader>
      ) : (
        <View style={[styles.mapButtons, { marginTop: insets.top }]}>
          <MapButton icon="arrow-left" label="Back" onPress={goBack} />
          <MapButton {...menuProps} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 2, pointerEvents: 'box-none' },
  background: { borderBottomWidth: 1, pointerEvents: 'none' },
  collapsed: { pointerEvents: 'auto' },
  mapButtons: {
    height: SCREEN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
});
