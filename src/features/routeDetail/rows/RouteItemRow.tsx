import { memo, type ReactNode } from 'react';

import { formatDistance, formatLength, joinMeasurement } from '@core/format/measurements';
import { formatGrade } from '@core/format/numbers';
import {
  formatGain,
  formatWaypointName,
  formatWaypointOffset,
  joinDetails,
} from '@core/format/routeTexts';
import type { Climb } from '@core/route/climbs';
import type { RouteModel } from '@core/route/routeModel';
import { getWaypointElevationM, type RouteWaypoint } from '@core/route/waypoints';
import type { Units } from '@core/settings/settings';
import { useSettings } from '@state/storeHooks';
import { ListRow, type ListRowProps } from '@ui/components/ListRow';
import { RowDivider } from '@ui/components/RowDivider';
import { SectionLabel } from '@ui/components/SectionLabel';
import { useColors } from '@ui/theme';

import { RouteItemBadge } from '../RouteItemBadge';
import type { RouteItem } from '../routeItems';

const SECTION_TITLES = { climb: 'Climbs', waypoint: 'Waypoints' };

type RowTexts = Pick<ListRowProps, 'title' | 'description' | 'value'>;

interface RouteItemRowProps {
  item: RouteItem;
  model: RouteModel;
  isSelected: boolean;
  onPress: (item: RouteItem) => void;
}

/** A climb or a waypoint. The first of each kind carries its section's label. */
export const RouteItemRow = memo(function RouteItemRow({
  item,
  model,
  isSelected,
  onPress,
}: RouteItemRowProps): ReactNode {
  const { units } = useSettings();
  const colors = useColors();
  const texts =
    item.kind === 'climb'
      ? describeClimb(item.climb, item.number, units)
      : describeWaypoint(item.waypoint, model, units);
  return (
    <>
      {item.number === 1 ? (
        <SectionLabel>{SECTION_TITLES[item.kind]}</SectionLabel>
      ) : (
        <RowDivider />
      )}
      <ListRow
        {...texts}
        leading={<RouteItemBadge item={item} />}
        aria-selected={isSelected}
        accessibilityHint="Shows it on the map"
        style={isSelected && { backgroundColor: colors.surfaceVariant }}
        onPress={() => onPress(item)}
      />
    </>
  );
});

function describeClimb(
  { startDistanceM, lengthM, gainM }: Climb,
  number: number,
  units: Units,
): RowTexts {
  const start = joinMeasurement(formatDistance(startDistanceM, units));
  const length = joinMeasurement(formatDistance(lengthM, units));
  return {
    title: `Climb ${number}`,
    description: `From ${start} · ${length} at ${formatGrade(gainM / lengthM)}`,
    value: formatGain(gainM, units),
  };
}

function describeWaypoint(waypoint: RouteWaypoint, model: RouteModel, units: Units): RowTexts {
  const elevationM = getWaypointElevationM(waypoint, model.profile);
  const [firstPass, ...laterPasses] = waypoint.passDistancesM.map((distanceM) =>
    joinMeasurement(formatDistance(distanceM, units)),
  );
  const description = joinDetails([
    elevationM === null ? null : joinMeasurement(formatLength(elevationM, units)),
    formatWaypointOffset(waypoint, units),
    laterPasses.length === 0 ? null : `Again at ${laterPasses.join(', ')}`,
  ]);
  return {
    title: formatWaypointName(waypoint),
    description: description === '' ? undefined : description,
    value: firstPass,
  };
}
