import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { classifyGrade } from '@core/route/gradeClass';
import { GRADE_COLORS } from '@ui/chart/gradeColors';
import { Icon } from '@ui/components/Icon';
import { WaypointBadge } from '@ui/components/WaypointBadge';
import { useColors } from '@ui/theme';
import { RADIUS } from '@ui/tokens';

import type { RouteItem } from './routeItems';

/** A waypoint's number, or a tile in the chart's color for a climb's mean grade. */
export function RouteItemBadge({ item }: { item: RouteItem }): ReactNode {
  const colors = useColors();
  if (item.kind === 'waypoint') return <WaypointBadge number={item.number} />;

  const gradeClass = classifyGrade(item.climb.gainM / item.climb.lengthM);
  return (
    <View style={[styles.tile, { backgroundColor: colors[GRADE_COLORS[gradeClass]] }]}>
      <Icon name="trending-up" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
