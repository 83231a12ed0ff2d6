import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { formatLength } from '@core/format/measurements';
import {
  formatWalkingTime,
  formatWaypointName,
  formatWaypointOffset,
} from '@core/format/routeTexts';
import type { LatLon } from '@core/geo/types';
import { listWaypointsAhead, type WaypointAhead } from '@core/route/ahead';
import { forecastFinish } from '@core/route/daylight';
import type { RouteModel } from '@core/route/routeModel';
import { getPosition } from '@core/route/routePoints';
import type { Units } from '@core/settings/settings';
import { useSettings } from '@state/storeHooks';
import { ListRow } from '@ui/components/ListRow';
import { Notice } from '@ui/components/Notice';
import { StatRow } from '@ui/components/StatRow';
import { WaypointBadge } from '@ui/components/WaypointBadge';
import { SPACING } from '@ui/tokens';

import { describeDaylight, formatFinishTime, formatSunset } from './daylightTexts';
import { formatDistanceAhead } from './summaryTexts';

const MAX_WAYPOINT_COUNT = 3;

interface AheadDetailsProps {
  model: RouteModel;
  /** Null before the first fix, as is `position`; the start of the route is assumed. */
  distanceAlongM: number | null;
  position: LatLon | null;
  timeMs: number;
}

/** Content of the expanded panel: time and light left, the next waypoints and the finish. */
export function AheadDetails({
  model,
  distanceAlongM,
  position,
  timeMs,
}: AheadDetailsProps): ReactNode {
  const { units } = useSettings();
  const progress = {
    distanceAlongM: distanceAlongM ?? 0,
    position: position ?? getPosition(model.points, 0),
    timeMs,
  };
  const forecast = forecastFinish(model, progress);
  const daylightNotice = describeDaylight(forecast.daylight, units);
  const ascentLeft = forecast.ascentM === null ? null : formatLength(forecast.ascentM, units);

  return (
    <View style={styles.details}>
      <StatRow
        stats={[
          { label: 'Time left', value: formatWalkingTime(forecast.walkingTimeMinutes) },
          { label: 'Ascent left', ...ascentLeft },
          { label: 'Sunset', value: formatSunset(forecast.daylight) },
        ]}
      />
      {daylightNotice && <Notice {...daylightNotice} style={styles.notice} />}
      <View>
        {listWaypointsAhead(model, progress.distanceAlongM, MAX_WAYPOINT_COUNT).map((pass) => (
          <WaypointAheadRow
            key={`${pass.waypoint.number}-${pass.passDistanceM}`}
            pass={pass}
            units={units}
          />
        ))}
        <ListRow
          icon="flag-checkered"
          title="Finish"
          description={formatFinishTime(forecast)}
          value={formatDistanceAhead(forecast.distanceM, units)}
          style={styles.row}
        />
      </View>
    </View>
  );
}

function WaypointAheadRow({ pass, units }: { pass: WaypointAhead; units: Units }): ReactNode {
  const { waypoint, distanceM, walkingTimeMinutes } = pass;
  const timeText = `About ${formatWalkingTime(walkingTimeMinutes)}`;
  const offsetText = formatWaypointOffset(waypoint, units);
  return (
    <>
      <ListRow
        leading={<WaypointBadge number={waypoint.number} />}
        title={formatWaypointName(waypoint)}
        description={offsetText === null ? timeText : `${timeText}, then ${offsetText}`}
        value={formatDistanceAhead(distanceM, units)}
        style={styles.row}
      />
      <Divider bold />
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xs },
  notice: { marginTop: SPACING.sm },
  row: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
});
