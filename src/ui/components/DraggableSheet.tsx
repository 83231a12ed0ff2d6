import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { SPACING } from '../tokens';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { SheetSurface } from './SheetSurface';

const INITIAL_OFFSET = 400;
const DISMISS_OFFSET = 80;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface DraggableSheetProps extends Pick<ViewProps, 'onLayout' | 'style' | 'children'> {
  title: string;
  subtitle?: string;
  /** Stays visible below the scrolling children; typically an ActionBar. */
  footer?: ReactNode;
  /** For a sheet whose footer has no action that dismisses it. The title must be short. */
  hasCloseButton?: boolean;
  onDismiss: () => void;
}

/** A sheet that slides in, scrolls when too tall, and is dismissed by dragging its title down. */
export function DraggableSheet({
  title,
  subtitle,
  footer,
  hasCloseButton = false,
  onDismiss,
  onLayout,
  style,
  children,
}: DraggableSheetProps): ReactNode {
  const offset = useSharedValue(INITIAL_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_OFFSET ? onDismiss() : offset.set(withTiming(0, SLIDE_TIMING)),
    );

  return (
    <Animated.View onLayout={onLayout} style={[styles.container, style, offsetStyle]}>
      <SheetSurface hasHandle>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <AppText role="heading" variant="title" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" color="onSurfaceVariant">
                {subtitle}
              </AppText>
            )}
          </View>
        </GestureDetector>
        {hasCloseButton && (
          <IconAction
            icon="close"
            label="Close"
            color="onSurfaceVariant"
            onPress={onDismiss}
            style={styles.closeButton}
          />
        )}
        <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
        {footer}
      </SheetSurface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { maxHeight: '90%' },
  closeButton: { position: 'absolute', top: SPACING.md, right: SPACING.xs },
  // The negative margin extends the drag area over the handle.
  header: {
    marginTop: -SPACING.md,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
