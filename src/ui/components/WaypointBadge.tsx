import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { RADIUS } from '../tokens';
import { AppText } from './AppText';

interface WaypointBadgeProps {
  number: number;
  size?: number;
}

export function WaypointBadge({ number, size = 28 }: WaypointBadgeProps): ReactNode {
  const colors = useColors();
  const fontSize = size * (number < 100 ? 0.5 : 0.4);
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors.waypoint }]}>
      <AppText
        variant="captionBold"
        color="onWaypoint"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
