import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistance, formatLength, formatProximity } from '@core/format/measurements';
import { formatGrade } from '@core/format/numbers';
import { formatWalkingTime, formatWaypointName } from '@core/format/routeTexts';
import { estimateSection } from '@core/route/ahead';
import type { Climb } from '@core/route/climbs';
import type { RouteModel } from '@core/route/routeModel';
import { getWaypointElevationM, isOffRoute, type RouteWaypoint } from '@core/route/waypoints';
import type { Units } from '@core/settings/settings';
import { useSettings } from '@state/storeHooks';
import { AppText } from '@ui/components/AppText';
import { Card } from '@ui/components/Card';
import { IconAction } from '@ui/components/IconAction';
import { type Stat, StatRow } from '@ui/components/StatRow';
import { useColors } from '@ui/theme';
import { SPACING } from '@ui/tokens';

import { RouteItemBadge } from '../RouteItemBadge';
import type { RouteItem } from '../routeItems';

interface SelectedItemCardProps {
  item: RouteItem;
  items: RouteItem[];
  model: RouteModel;
  onSelect: (item: RouteItem | null) => void;
}

/** The figures of one climb or waypoint, with buttons that step through the others of its kind. */
export function SelectedItemCard({
  item,
  items,
  model,
  onSelect,
}: SelectedItemCardProps): ReactNode {
  const { units } = useSettings();
  const colors = useColors();
  const siblings = items.filter(({ kind }) => kind === item.kind);
  const index = item.number - 1;
  const isClimb = item.kind === 'climb';
  return (
    <Card style={[styles.card, { backgroundColor: colors.background }]}>
      <View style={styles.header}>
        <RouteItemBadge item={item} />
        <AppText
          accessibilityLiveRegion="polite"
          variant="bodyBold"
          numberOfLines={2}
          style={styles.title}
        >
          {isClimb
            ? `Climb ${item.number} of ${siblings.length}`
            : formatWaypointName(item.waypoint)}
        </AppText>
        <IconAction
          icon="chevron-left"
          label={`Previous ${item.kind}`}
          isDisabled={index === 0}
          onPress={() => onSelect(siblings[index - 1])}
        />
        <IconAction
          icon="chevron-right"
          label={`Next ${item.kind}`}
          isDisabled={index === siblings.length - 1}
          onPress={() => onSelect(siblings[index + 1])}
        />
        <IconAction icon="close" label="Show the whole route" onPress={() => onSelect(null)} />
      </View>
      <StatRow
        size="small"
        stats={
          isClimb
            ? listClimbStats(item.climb, units)
            : listWaypointStats(item.waypoint, model, units)
        }
      />
    </Card>
  );
}

function listClimbStats({ startDistanceM, lengthM, gainM }: Climb, units: Units): Stat[] {
  return [
    { label: 'From', ...formatDistance(startDistanceM, units) },
    { label: 'Length', ...formatDistance(lengthM, units) },
    { label: 'Gain', ...formatLength(gainM, units) },
    { label: 'Grade', value: formatGrade(gainM / lengthM) },
  ];
}

function listWaypointStats(waypoint: RouteWaypoint, model: RouteModel, units: Units): Stat[] {
  const { distanceM, walkingTimeMinutes } = estimateSection(model, 0, waypoint.passDistancesM[0]);
  const elevationM = getWaypointElevationM(waypoint, model.profile);
  const stats: Stat[] = [
    { label: 'From start', ...formatDistance(distanceM, units) },
    { label: 'Time', value: formatWalkingTime(walkingTimeMinutes) },
  ];
  if (isOffRoute(waypoint)) {
    stats.push({ label: 'Off route', ...formatProximity(waypoint.offRouteM, units) });
  } else if (elevationM !== null) {
    stats.push({ label: 'Elevation', ...formatLength(elevationM, units) });
  }
  return stats;
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  title: { flex: 1, marginLeft: SPACING.sm },
});
