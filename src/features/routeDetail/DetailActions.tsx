import { useRouter } from 'expo-router';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectMapAvailability } from '@state/offlineMaps/selectors';
import { useOfflineMapStore } from '@state/storeHooks';
import { PillButton } from '@ui/components/PillButton';
import { useBottomPadding } from '@ui/components/useBottomPadding';
import { useColors } from '@ui/theme';
import { SPACING } from '@ui/tokens';

import { DownloadButton } from './DownloadButton';
import { DownloadOfferDialog } from './DownloadOfferDialog';

interface DetailActionsProps {
  routeId: string;
  hasDownloadButton: boolean;
}

/** The buttons that stay at the bottom. */
export const DetailActions = memo(function DetailActions({
  routeId,
  hasDownloadButton,
}: DetailActionsProps): ReactNode {
  const router = useRouter();
  const colors = useColors();
  const paddingBottom = useBottomPadding();
  const isOnline = useOfflineMapStore((state) => state.isOnline);
  const availability = useOfflineMapStore((state) => selectMapAvailability(state, routeId));
  const [isOfferVisible, setIsOfferVisible] = useState(false);
  const isMapReady = availability === 'ready';

  function openScreen(name: 'download' | 'follow'): void {
    setIsOfferVisible(false);
    router.navigate(`/routes/${routeId}/${name}`);
  }

  return (
    <View style={[styles.actions, { paddingBottom, borderColor: colors.outlineVariant }]}>
      {hasDownloadButton && <DownloadButton routeId={routeId} />}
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
