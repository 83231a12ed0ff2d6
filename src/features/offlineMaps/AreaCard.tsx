import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatByteSize, joinMeasurement } from '@core/format/measurements';
import { formatCount } from '@core/format/numbers';
import { isAreaReady } from '@core/tiles/offlineArea';
import type { OfflineArea } from '@core/tiles/types';
import { selectTimeLeftMs } from '@state/offlineMaps/selectors';
import { useOfflineMapStore, useRouteStore } from '@state/storeHooks';
import { AppText } from '@ui/components/AppText';
import { Card } from '@ui/components/Card';
import { Notice } from '@ui/components/Notice';
import { RouteSummary } from '@ui/components/RouteSummary';
import { formatZoomRange, STOP_NOTICES } from '@ui/offlineArea/areaMessages';
import { DownloadProgress } from '@ui/offlineArea/DownloadProgress';
import { SPACING } from '@ui/tokens';

import { AreaCardActions } from './AreaCardActions';
import { getAreaChip } from './areaChip';

const NO_BREAK_SPACE = '\u00a0';

function formatAreaFigures(area: OfflineArea): string {
  const size = joinMeasurement(formatByteSize(area.bytes)).replace(' ', NO_BREAK_SPACE);
  return `Zoom ${formatZoomRange(area)} · ${formatCount(area.tileTotal, 'tile')} · ${size}`;
}

export const AreaCard = memo(function AreaCard({ area }: { area: OfflineArea }): ReactNode {
  const timeLeftMs = useOfflineMapStore((state) => selectTimeLeftMs(state, area));
  const isRouteDeleted = useRouteStore(
    ({ status, routes, unreadableIds }) =>
      status === 'ready' &&
      !unreadableIds.includes(area.routeId) &&
      routes.every(({ id }) => id !== area.routeId),
  );
  const isUnfinished = area.status !== 'complete';
  const stopNotice = area.stopReason && STOP_NOTICES[area.stopReason];

  return (
    <Card>
      <View style={styles.body}>
        <RouteSummary
          name={area.routeName}
          figures={formatAreaFigures(area)}
          figuresVariant="caption"
          chip={getAreaChip(area)}
          isoTimestamp={area.updatedAt}
          thumbnailPoints={area.thumbnailPoints}
        />
        {isUnfinished && <DownloadProgress area={area} timeLeftMs={timeLeftMs} />}
        {stopNotice && <Notice {...stopNotice} />}
        {isUnfinished && isAreaReady(area) && (
          <AppText variant="caption" color="onSurfaceVariant">
            The saved map keeps working while its tiles are replaced.
          </AppText>
        )}
        {isRouteDeleted && (
          <AppText variant="caption" color="onSurfaceVariant">
            Its route was deleted. The saved tiles still show on any route in this area.
          </AppText>
        )}
      </View>
      <AreaCardActions area={area} />
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
});
