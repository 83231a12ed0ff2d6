import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '../tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface MessageStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  description: string;
  /** Buttons, stacked at full width. */
  children?: ReactNode;
}

/** Fills a screen that has no content: an empty list, or a failure. */
export function MessageState({
  icon,
  iconColor = 'routeLine',
  title,
  description,
  children,
}: MessageStateProps): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Card style={styles.iconCircle}>
        <Icon name={icon} size={64} color={iconColor} />
      </Card>
      <AppText role="heading" variant="title" style={styles.centered}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.centered}>
        {description}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: 2 * SPACING.xxl,
  },
  iconCircle: {
    width: 128,
    height: 128,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.full,
  },
  centered: { textAlign: 'center' },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg, marginHorizontal: SPACING.sm },
});
