import { memo, type ReactNode } from 'react';

import { formatTrekDays, formatWalkingTime } from '@core/format/routeTexts';
import type { RouteModel } from '@core/route/routeModel';
import type { Route } from '@core/route/types';
import { computeWalkingTimeMinutes, MAX_DAY_WALK_MINUTES } from '@core/route/walkingTime';
import { useRouteStore } from '@state/storeHooks';
import { ListRow } from '@ui/components/ListRow';
import { RowDivider } from '@ui/components/RowDivider';
import { SwitchRow } from '@ui/components/SwitchRow';
import { useSnackbar } from '@ui/components/useSnackbar';

import { OfflineMapRow } from './OfflineMapRow';

interface PlanningRowsProps {
  route: Route;
  model: RouteModel;
}

export const PlanningRows = memo(function PlanningRows({
  route,
  model,
}: PlanningRowsProps): ReactNode {
  return (
    <>
      <WalkingTimeRow model={model} />
      <RowDivider />
      <ReverseRow route={route} isLoop={model.isLoop} />
      <OfflineMapRow routeId={route.id} />
    </>
  );
});

function WalkingTimeRow({ model }: { model: RouteModel }): ReactNode {
  const minutes = computeWalkingTimeMinutes(model);
  const lines = [model.ascentM === null ? 'Without breaks or climbs' : 'Without breaks'];
  if (minutes > MAX_DAY_WALK_MINUTES) lines.push(`About ${formatTrekDays(minutes)}`);
  return (
    <ListRow
      icon="clock-outline"
      title="Walking time"
      description={lines.join('\n')}
      value={formatWalkingTime(minutes)}
    />
  );
}

function ReverseRow({ route, isLoop }: { route: Route; isLoop: boolean }): ReactNode {
  const updateRoute = useRouteStore((state) => state.updateRoute);
  const showSnackbar = useSnackbar();

  async function saveDirection(isReversed: boolean): Promise<void> {
    const result = await updateRoute(route.id, { isReversed });
    if (!result.ok)
      showSnackbar('The direction was not changed. Free up some space and try again.');
  }

  return (
    <SwitchRow
      icon="swap-horizontal"
      title="Walk in reverse"
      description={isLoop ? 'Goes round the other way' : 'Swaps start and finish'}
      isOn={route.isReversed}
      onChange={(isReversed) => void saveDirection(isReversed)}
    />
  );
}
