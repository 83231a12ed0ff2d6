import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistance, formatLength } from '@core/format/measurements';
import { formatCount } from '@core/format/numbers';
import type { RouteModel } from '@core/route/routeModel';
import type { Route } from '@core/route/types';
import { useSettings } from '@state/storeHooks';
import { type Stat, StatRow } from '@ui/components/StatRow';
import { SPACING } from '@ui/tokens';

interface RouteStatsProps {
  route: Route;
  model: RouteModel;
}

export const RouteStats = memo(function RouteStats({ route, model }: RouteStatsProps): ReactNode {
  const { units } = useSettings();
  const createLengthStat = (label: string, lengthM: number | null): Stat =>
    lengthM === null ? { label } : { label, ...formatLength(lengthM, units) };
  return (
    <View style={styles.stats}>
      <StatRow
        stats={[
          { label: 'Distance', ...formatDistance(model.distanceM, units) },
          createLengthStat('Ascent', model.ascentM),
          createLengthStat('Descent', model.descentM),
        ]}
      />
      <StatRow
        size="small"
        stats={[
          createLengthStat('Lowest', route.minEleM),
          createLengthStat('Highest', route.maxEleM),
          { label: 'Points', value: formatCount(route.pointCount) },
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  stats: { gap: SPACING.md },
});
