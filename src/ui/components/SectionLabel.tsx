import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../tokens';
import { AppText } from './AppText';

/** A heading above a group of rows, with the same horizontal padding as ListRow. */
export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
