import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FollowSession } from '@core/follow/session';
import { formatDistance, formatLength } from '@core/format/measurements';
import type { RouteModel } from '@core/route/routeModel';
import { useSettings } from '@state/storeHooks';
import { StatRow } from '@ui/components/StatRow';
import { useColors, useFloatingShadow } from '@ui/theme';
import { RADIUS, SPACING } from '@ui/tokens';

interface ProgressFiguresProps {
  model: RouteModel;
  session: FollowSession;
}

export function ProgressFigures({ model, session }: ProgressFiguresProps): ReactNode {
  const colors = useColors();
  const shadow = useFloatingShadow();
  const { units } = useSettings();
  const altM = session.lastFix?.altM ?? null;

  return (
    <View style={[styles.card, shadow, { backgroundColor: colors.surface }]}>
      <StatRow
        size="large"
        stats={[
          { label: 'Done', ...formatDistance(session.distanceAlongM, units) },
          { label: 'Left', ...formatDistance(model.distanceM - session.distanceAlongM, units) },
          { label: 'Elevation', ...(altM !== null && formatLength(altM, units)) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A banner slides out from under the card.
  card: {
    zIndex: 1,
    paddingTop: SPACING.sm,
    paddingBottom: 10,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
});
