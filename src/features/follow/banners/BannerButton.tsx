import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton, type PillButtonProps } from '@ui/components/PillButton';
import { SPACING } from '@ui/tokens';

import { useIsNarrowWindow } from '../useIsNarrowWindow';

/** Shares a banner's row with its siblings in proportion to the length of its label. */
export function BannerButton(
  props: Pick<PillButtonProps, 'label' | 'onPress' | 'variant'>,
): ReactNode {
  const labelVariant = useIsNarrowWindow() ? 'captionBold' : 'bodyBold';
  return <PillButton isCompact labelVariant={labelVariant} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', paddingHorizontal: SPACING.xs },
});
