import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TOUCH_TARGET } from '../tokens';
import { AppText } from './AppText';
import { IconAction } from './IconAction';

export const SCREEN_HEADER_HEIGHT = TOUCH_TARGET.minimum + SPACING.lg;

interface ScreenHeaderProps {
  title: string;
  /** Shows a back arrow. With neither `onBack` nor `onClose`, the title is large. */
  onBack?: () => void;
  /** Shows a close button. */
  onClose?: () => void;
  /** Trailing actions. */
  children?: ReactNode;
}

/** The title row, including the top safe area inset. */
export function ScreenHeader({ title, onBack, onClose, children }: ScreenHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isRoot = !onBack && !onClose;
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      {onBack && <IconAction icon="arrow-left" label="Back" onPress={onBack} />}
      {onClose && <IconAction icon="close" label="Close" onPress={onClose} />}
      <AppText
        role="heading"
        variant={isRoot ? 'display' : 'title'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.25}
        style={[styles.title, isRoot && styles.rootTitle]}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SCREEN_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, marginLeft: SPACING.xs },
  rootTitle: { marginLeft: SPACING.md },
});
