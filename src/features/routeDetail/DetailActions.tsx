import { useRouter } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OfflineMapState } from '@state/offlineMaps/offlineMapState';
import { selectMapAvailability, selectRouteArea } from '@state/offlineMaps/selectors';
import { useOfflineMapStore } from '@state/storeHooks';
import { PillButton } from '@ui/components/PillButton';
import { useBottomPadding } from '@ui/components/useBottomPadding';
import { useColors } from '@ui/theme';
import { SPACING } from '@ui/tokens';

import { DownloadOfferDialog } from './DownloadOfferDialog';

function selectDownloadLabel(state: OfflineMapState, routeId: string): string {
  const area = selectRouteArea(state, routeId);
  if (!area) return 'Download map for offline';
  const percent = Math.floor((100 * area.tileDone) / area.tileTotal);
  const isRunning = area.status === 'downloading' || area.status === 'queued';
  return `${isRunning ? 'Downloading map' : 'Finish map download'} · ${percent}%`;
}

/** The buttons that stay at the bottom. The download button leaves once the map is ready. */
export const DetailActions = memo(function DetailActions({
  routeId,
}: {
  routeId: string;
}): ReactNode {
  const router = useRouter();
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  const isOnline = useOfflineMapStore((state) => state.isOnline);
  const availability = useOfflineMapStore((state) => selectMapAvailability(state, routeId));
  const downloadLabel = useOfflineMapStore((state) => selectDownloadLabel(state, routeId));
  const [isOfferVisible, setIsOfferVisible] = useState(false);
  const isMapReady = availability === 'ready';

  function openScreen(name: 'download' | 'follow'): void {
    setIsOfferVisible(false);
    router.navigate(`/routes/${routeId}/${name}`);
  }

  return (
    <View style={[styles.actions, { paddingBottom, borderColor: colors.outlineVariant }]}>
      {!isMapReady && (
        <PillButton
          isCompact
          variant="tonal"
          icon="download"
          label={downloadLabel}
          onPress={() => openScreen('download')}
        />
      )}
      <PillButton
        icon="navigation-variant"
        label="Start following"
        onPress={() => (isOnline && !isMapReady ? setIsOfferVisible(true) : openScreen('follow'))}
      />
      <DownloadOfferDialog
        isVisible={isOfferVisible && !isMapReady}
        isMapPartial={availability === 'partial'}
        onDownload={() => openScreen('download')}
        onFollow={() => openScreen('follow')}
        onDismiss={() => setIsOfferVisible(false)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  actions: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
