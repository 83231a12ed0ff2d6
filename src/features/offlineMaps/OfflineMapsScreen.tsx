import { type ReactElement, type ReactNode, useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { OfflineArea } from '@core/tiles/types';
import { useOfflineMapStore } from '@state/storeHooks';
import { MessageState } from '@ui/components/MessageState';
import { PillButton } from '@ui/components/PillButton';
import { RoutesButton } from '@ui/components/RoutesButton';
import { Screen } from '@ui/components/Screen';
import { ScreenHeader } from '@ui/components/ScreenHeader';
import { UnreadableRecords } from '@ui/components/UnreadableRecords';
import { useBottomPadding } from '@ui/components/useBottomPadding';
import { useGoBack } from '@ui/components/useGoBack';
import { useSnackbar } from '@ui/components/useSnackbar';
import { SPACING } from '@ui/tokens';

import { AreaCard } from './AreaCard';
import { StorageTotal } from './StorageTotal';
import { ViewCacheRow } from './ViewCacheRow';

export function OfflineMapsScreen(): ReactNode {
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  const measureStorage = useOfflineMapStore((state) => state.measureStorage);
  const isEmpty = useOfflineMapStore(
    ({ areas, unreadableAreaIds }) => areas.length + unreadableAreaIds.length === 0,
  );

  useEffect(() => {
    void measureStorage().then(({ ok }) => {
      if (!ok)
        showSnackbar('The storage in use could not be measured. Your maps are not affected.');
    });
  }, [measureStorage, showSnackbar]);

  return (
    <Screen texture={isEmpty ? 'full' : 'header'}>
      <ScreenHeader title="Offline Maps" onBack={goBack} />
      {isEmpty ? <NoAreas /> : <AreaList />}
    </Screen>
  );
}

function renderArea({ item }: { item: OfflineArea }): ReactElement {
  return <AreaCard area={item} />;
}

function AreaList(): ReactNode {
  const areas = useOfflineMapStore((state) => state.areas);
  const unreadableIds = useOfflineMapStore((state) => state.unreadableAreaIds);
  const deleteArea = useOfflineMapStore((state) => state.deleteArea);
  return (
    <FlatList
      data={areas}
      renderItem={renderArea}
      initialNumToRender={6}
      windowSize={7}
      ListHeaderComponent={
        <View style={styles.header}>
          <StorageTotal />
          <UnreadableRecords kind="map" ids={unreadableIds} deleteRecord={deleteArea} />
        </View>
      }
      ListFooterComponent={ViewCacheRow}
      contentContainerStyle={[styles.content, { paddingBottom: useBottomPadding() }]}
    />
  );
}

function NoAreas(): ReactNode {
  const paddingBottom = useBottomPadding();
  const hasLoadFailed = useOfflineMapStore((state) => state.loadStatus === 'failed');
  const loadAreas = useOfflineMapStore((state) => state.loadAreas);

  if (hasLoadFailed) {
    return (
      <MessageState
        icon="alert-circle-outline"
        title="Your maps could not be loaded"
        description="Nothing has been deleted. Try again, or restart Handrail."
      >
        <PillButton label="Try again" icon="refresh" onPress={() => void loadAreas()} />
      </MessageState>
    );
  }
  return (
    <>
      <MessageState
        icon="map-outline"
        title="No offline maps yet"
        description="Open a route and download its map while you have a connection. It then works with no signal."
      >
        <RoutesButton />
      </MessageState>
      <View style={[styles.content, { paddingBottom }]}>
        <ViewCacheRow />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.xs },
});
