import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors, useFloatingShadow } from '../theme';
import { RADIUS, SPACING } from '../tokens';

interface SheetSurfaceProps extends ViewProps {
  /** Set only on a sheet that responds to a drag. */
  hasHandle?: boolean;
}

/** The background of a bottom sheet, with no padding of its own. */
export function SheetSurface({
  hasHandle = false,
  style,
  children,
  ...viewProps
}: SheetSurfaceProps): ReactNode {
  const colors = useColors();
  const shadow = useFloatingShadow();
  return (
    <View style={[styles.sheet, shadow, { backgroundColor: colors.surface }, style]} {...viewProps}>
      {hasHandle && <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.full,
  },
});
