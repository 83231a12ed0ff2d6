import { type ReactNode, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { RouteModel } from '@core/route/routeModel';
import type { Route } from '@core/route/types';
import { ListRow } from '@ui/components/ListRow';
import { useIsShortWindow } from '@ui/components/useIsShortWindow';
import type { RouteDialogName } from '@ui/routeDialogs/RouteActionDialogs';
import { useColors } from '@ui/theme';
import { SPACING } from '@ui/tokens';

import { DetailActions } from './DetailActions';
import { DetailMap } from './DetailMap';
import { DownloadButton } from './DownloadButton';
import { CollapsingMap } from './layout/CollapsingMap';
import { DetailHeader } from './layout/DetailHeader';
import { useDetailScroll } from './layout/useDetailScroll';
import { RouteOverview } from './overview/RouteOverview';
import { getItemKey, listRouteItems, type RouteItem } from './routeItems';
import { PlanningRows } from './rows/PlanningRows';
import { RouteItemRow } from './rows/RouteItemRow';
import { useRouteSelection } from './useRouteSelection';

interface RouteDetailProps {
  route: Route;
  model: RouteModel;
  onOpenDialog: (dialogName: RouteDialogName) => void;
}

export function RouteDetail({ route, model, onOpenDialog }: RouteDetailProps): ReactNode {
  const colors = useColors();
  const isShortWindow = useIsShortWindow();
  const items = useMemo(() => listRouteItems(model), [model]);
  const selection = useRouteSelection(model);
  const { mapHeight, scrollOffset, listProps, handleOverviewLayout, scrollToOverview } =
    useDetailScroll(selection.selectedItem !== null);

  const { selectItem, selectedItem } = selection;
  const showItem = useCallback(
    (item: RouteItem) => {
      selectItem(item);
      scrollToOverview();
    },
    [selectItem, scrollToOverview],
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      <DetailHeader
        title={route.name}
        mapHeight={mapHeight}
        scrollOffset={scrollOffset}
        onOpenMenu={() => onOpenDialog('menu')}
      />
      <CollapsingMap height={mapHeight} scrollOffset={scrollOffset}>
        <DetailMap routeId={route.id} model={model} selection={selection} />
      </CollapsingMap>
      <Animated.FlatList
        {...listProps}
        style={styles.fill}
        contentContainerStyle={{ paddingTop: mapHeight }}
        data={items}
        keyExtractor={getItemKey}
        windowSize={5}
        renderItem={({ item }) => (
          <RouteItemRow
            item={item}
            model={model}
            isSelected={item === selectedItem}
            onPress={showItem}
          />
        )}
        ListHeaderComponent={
          <>
            <View onLayout={handleOverviewLayout}>
              <RouteOverview route={route} model={model} items={items} selection={selection} />
            </View>
            {isShortWindow && <DownloadButton routeId={route.id} style={styles.downloadButton} />}
            <PlanningRows route={route} model={model} />
          </>
        }
        ListFooterComponent={
          <ListRow
            icon="trash-can-outline"
            title="Delete"
            color="error"
            style={styles.deleteRow}
            onPress={() => onOpenDialog('delete')}
          />
        }
      />
      <DetailActions routeId={route.id} hasDownloadButton={!isShortWindow} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  downloadButton: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
  deleteRow: { marginVertical: SPACING.sm },
});
