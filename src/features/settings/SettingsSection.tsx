import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@ui/components/Card';
import { SectionLabel } from '@ui/components/SectionLabel';
import { SPACING } from '@ui/tokens';

export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.card}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
