import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton, type PillButtonProps } from '@ui/components/PillButton';
import { SPACING } from '@ui/tokens';

/** Shares a banner's row with its siblings in proportion to the length of its label. */
export function BannerButton(props: Omit<PillButtonProps, 'isCompact' | 'style'>): ReactNode {
  return <PillButton isCompact style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', paddingHorizontal: SPACING.xs },
});
