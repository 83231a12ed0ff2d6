import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { formatByteSize, joinMeasurement } from '@core/format/measurements';
import { selectMapAvailability, selectRouteArea } from '@state/offlineMaps/selectors';
import { useOfflineMapStore } from '@state/storeHooks';
import { Icon } from '@ui/components/Icon';
import { ListRow } from '@ui/components/ListRow';
import { RowDivider } from '@ui/components/RowDivider';
import { formatZoomRange } from '@ui/offlineArea/areaMessages';

/** Leads to the download sheet once the map is ready and the download button has left. */
export function OfflineMapRow({ routeId }: { routeId: string }): ReactNode {
  const router = useRouter();
  const readyArea = useOfflineMapStore((state) =>
    selectMapAvailability(state, routeId) === 'ready' ? selectRouteArea(state, routeId) : undefined,
  );
  if (!readyArea) return null;

  const size = joinMeasurement(formatByteSize(readyArea.bytes));
  return (
    <>
      <RowDivider />
      <ListRow
        icon="map-check-outline"
        title="Offline map"
        description={`Zoom ${formatZoomRange(readyArea)} · ${size}`}
        trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
        onPress={() => router.navigate(`/routes/${routeId}/download`)}
      />
    </>
  );
}
