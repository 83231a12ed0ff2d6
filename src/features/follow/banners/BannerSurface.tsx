import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useColors, useFloatingShadow } from '@ui/theme';
import { type ColorName, RADIUS, SPACING } from '@ui/tokens';

const ENTRY_DURATION_MS = 200;

interface BannerSurfaceProps {
  color: ColorName;
  /** Spoken once, when the banner appears. A live region would repeat it after every fix. */
  announcement: string;
  badge: ReactNode;
  /** A row of controls under the message. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BannerSurface({
  color,
  announcement,
  badge,
  footer,
  children,
}: BannerSurfaceProps): ReactNode {
  const colors = useColors();
  const shadow = useFloatingShadow();
  const [initialAnnouncement] = useState(announcement);
  const entryProgress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (entryProgress.get() - 1) * SPACING.xxl }],
  }));

  useEffect(() => {
    entryProgress.set(withTiming(1, { duration: ENTRY_DURATION_MS }));
  }, [entryProgress]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(initialAnnouncement);
  }, [initialAnnouncement]);

  return (
    <Animated.View
      testID="banner"
      style={[styles.banner, shadow, { backgroundColor: colors[color] }, entryStyle]}
    >
      <View accessible style={styles.message}>
        {badge}
        <View style={styles.text}>{children}</View>
      </View>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.lg },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
