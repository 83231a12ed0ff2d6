import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../tokens';
import { PillButton, type PillButtonProps } from './PillButton';
import { useBottomPadding } from './useBottomPadding';

interface ActionBarProps {
  primary: PillButtonProps;
  secondary?: PillButtonProps;
}

/** The button row at the bottom of a screen or sheet, including the bottom safe area inset. */
export function ActionBar({ primary, secondary }: ActionBarProps): ReactNode {
  return (
    <View style={[styles.bar, { paddingBottom: useBottomPadding() }]}>
      {secondary && <PillButton variant="tonal" {...secondary} />}
      <PillButton style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  // With its default padding, an enlarged label would break inside a word on a narrow screen.
  primary: { flex: 1, paddingHorizontal: SPACING.sm },
});
