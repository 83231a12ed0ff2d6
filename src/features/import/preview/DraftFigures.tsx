import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDistance, formatLength } from '@core/format/measurements';
import { formatCount } from '@core/format/numbers';
import type { RouteDraft } from '@core/route/draft/routeDraft';
import { useSettings } from '@state/storeHooks';
import { Card } from '@ui/components/Card';
import { StatRow } from '@ui/components/StatRow';
import { SPACING } from '@ui/tokens';

const EMPTY_FIGURES = { distanceM: 0, ascentM: null, pointCount: 0 };

export function DraftFigures({ draft }: { draft: RouteDraft | null }): ReactNode {
  const { units } = useSettings();
  const { distanceM, ascentM, pointCount } = draft?.summary ?? EMPTY_FIGURES;
  return (
    <Card style={styles.card}>
      <StatRow
        stats={[
          { label: 'Distance', ...formatDistance(distanceM, units) },
          { label: 'Ascent', ...(ascentM !== null && formatLength(ascentM, units)) },
          { label: 'Points', value: formatCount(pointCount) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
