import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { Route } from '@core/route/types';
import { useRouteStore } from '@state/storeHooks';
import { useBottomPadding } from '@ui/components/useBottomPadding';

import { RouteRow } from './RouteRow';
import { UnreadableRoutes } from './UnreadableRoutes';

function renderRoute({ item }: { item: Route }): ReactElement {
  return <RouteRow route={item} />;
}

export function RouteList(): ReactNode {
  const routes = useRouteStore((state) => state.routes);
  return (
    <FlatList
      data={routes}
      renderItem={renderRoute}
      windowSize={7}
      ListHeaderComponent={UnreadableRoutes}
      contentContainerStyle={{ paddingBottom: useBottomPadding() }}
    />
  );
}
