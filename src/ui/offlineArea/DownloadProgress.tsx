import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@core/format/numbers';
import { countFinishedTiles } from '@core/tiles/offlineArea';
import type { OfflineArea } from '@core/tiles/types';

import { AppText } from '../components/AppText';
import { ProgressBar } from '../components/ProgressBar';
import { SPACING } from '../tokens';
import { formatTimeLeft } from './areaMessages';
import { useIsStalled } from './useIsStalled';

interface DownloadProgressProps {
  area: OfflineArea;
  /** The percentage is shown in its place while it is null. */
  timeLeftMs: number | null;
}

export function DownloadProgress({ area, timeLeftMs }: DownloadProgressProps): ReactNode {
  const finishedCount = countFinishedTiles(area);
  const fraction = finishedCount / area.tileTotal;
  const isStalled = useIsStalled(area);
  const progressText =
    timeLeftMs === null ? `${Math.floor(fraction * 100)}%` : formatTimeLeft(timeLeftMs);
  return (
    <View style={styles.progress}>
      <ProgressBar label={`Map download for ${area.routeName}`} fraction={fraction} />
      <View style={styles.figures}>
        <AppText variant="caption" color="onSurfaceVariant">
          {`${formatCount(finishedCount)} of ${formatCount(area.tileTotal, 'tile')}`}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {isStalled ? 'Waiting for the map server…' : progressText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
