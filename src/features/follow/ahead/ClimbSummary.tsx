import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteModel } from '@core/route/routeModel';
import { useSettings } from '@state/storeHooks';
import { AppText } from '@ui/components/AppText';

import { summarizeAhead } from './summaryTexts';

interface ClimbSummaryProps {
  model: RouteModel;
  /** Null until the hiker has been located on the route; the start is assumed. */
  distanceAlongM: number | null;
}

/** The one fact about the way ahead that the collapsed panel shows. */
export function ClimbSummary({ model, distanceAlongM }: ClimbSummaryProps): ReactNode {
  const { title, caption } = summarizeAhead(model, distanceAlongM ?? 0, useSettings().units);
  return (
    <View accessible style={styles.summary}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
