import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { isAreaActive } from '@core/tiles/offlineArea';
import type { OfflineMapState } from '@state/offlineMaps/offlineMapState';
import { selectMapAvailability, selectRouteArea } from '@state/offlineMaps/selectors';
import { useOfflineMapStore } from '@state/storeHooks';
import { PillButton, type PillButtonProps } from '@ui/components/PillButton';

interface DownloadButtonProps extends Pick<PillButtonProps, 'style'> {
  routeId: string;
}

function selectDownloadLabel(state: OfflineMapState, routeId: string): string {
  const area = selectRouteArea(state, routeId);
  if (!area) return 'Download map for offline';
  const percent = Math.floor((100 * area.tileDone) / area.tileTotal);
  return `${isAreaActive(area) ? 'Downloading map' : 'Finish map download'} · ${percent}%`;
}

/** Opens the download sheet. Renders nothing once the map is ready. */
export function DownloadButton({ routeId, style }: DownloadButtonProps): ReactNode {
  const router = useRouter();
  const availability = useOfflineMapStore((state) => selectMapAvailability(state, routeId));
  const label = useOfflineMapStore((state) => selectDownloadLabel(state, routeId));
  if (availability === 'ready') return null;
  return (
    <PillButton
      isCompact
      variant="tonal"
      icon="download"
      label={label}
      style={style}
      onPress={() => router.navigate(`/routes/${routeId}/download`)}
    />
  );
}
