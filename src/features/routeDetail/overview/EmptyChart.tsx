import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@ui/components/AppText';
import { Card } from '@ui/components/Card';
import { Icon } from '@ui/components/Icon';
import { useColors } from '@ui/theme';
import { SPACING } from '@ui/tokens';

const MESSAGES = {
  noElevation: {
    title: 'No elevation data in this file',
    description: 'You can still follow it. To see its climbs, export it again with elevation.',
  },
  noLength: {
    title: 'No distance to chart',
    description: 'Every point in this file is in the same place.',
  },
};

/** Takes the place of the chart when the route has no profile. */
export function EmptyChart({ reason }: { reason: keyof typeof MESSAGES }): ReactNode {
  const { title, description } = MESSAGES[reason];
  return (
    <Card accessible style={[styles.card, { backgroundColor: useColors().background }]}>
      <Icon name="image-filter-hdr-outline" size={40} color="onSurfaceVariant" />
      <AppText variant="bodyBold" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {description}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  text: { textAlign: 'center' },
});
