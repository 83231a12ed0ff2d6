import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Route } from '@core/route/types';
import { useRouteStore } from '@state/storeHooks';
import { UnreadableRecords } from '@ui/components/UnreadableRecords';
import { useBottomPadding } from '@ui/components/useBottomPadding';
import { SPACING } from '@ui/tokens';

import { RouteRow } from './RouteRow';

function renderRoute({ item }: { item: Route }): ReactElement {
  return <RouteRow route={item} />;
}

export function RouteList(): ReactNode {
  const routes = useRouteStore((state) => state.routes);
  const unreadableIds = useRouteStore((state) => state.unreadableIds);
  const deleteRoute = useRouteStore((state) => state.deleteRoute);
  return (
    <FlatList
      data={routes}
      renderItem={renderRoute}
      windowSize={7}
      ListHeaderComponent={
        <UnreadableRecords
          kind="route"
          ids={unreadableIds}
          deleteRecord={deleteRoute}
          style={styles.notice}
        />
      }
      contentContainerStyle={{ paddingBottom: useBottomPadding() }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
