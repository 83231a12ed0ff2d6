import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { RADIUS, type Tone, TONE_COLORS } from '../tokens';
import { Icon, type IconName } from './Icon';

/** An icon on a tinted circle, beside or above a title. */
export function IconBadge({ icon, tone }: { icon: IconName; tone: Tone }): ReactNode {
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[container] }]}>
      <Icon name={icon} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
