import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '../theme';
import { RADIUS, SPACING, type Tone, TONE_COLORS } from '../tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

export interface NoticeProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
  actions?: { label: string; onPress: () => void }[];
  style?: StyleProp<ViewStyle>;
}

/** An inline message: what happened, and what to do next. */
export function Notice({
  icon,
  title,
  description,
  tone = 'warning',
  actions = [],
  style,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[container] }, style]}>
      <View accessible aria-live="polite" style={styles.message}>
        <Icon name={icon} size={20} color={content} />
        <View style={styles.text}>
          <AppText variant="captionBold" color={content}>
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="caption" color={content}>
              {description}
            </AppText>
          )}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <TextButton key={action.label} color={content} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.md },
  message: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -SPACING.sm,
  },
});
