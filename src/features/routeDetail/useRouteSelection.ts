import { useCallback, useState } from 'react';

import { getClimbEndM } from '@core/route/climbs';
import type { RouteModel } from '@core/route/routeModel';

import type { RouteItem } from './routeItems';

/** What the chart and the map point at. */
export interface RouteSelection {
  selectedItem: RouteItem | null;
  cursorDistanceM: number | null;
  /** Puts the cursor on a waypoint, and removes it otherwise. */
  selectItem: (item: RouteItem | null) => void;
  moveCursor: (distanceAlongM: number) => void;
}

type SelectionState = Pick<RouteSelection, 'selectedItem' | 'cursorDistanceM'> & {
  model: RouteModel | null;
};

const EMPTY_SELECTION: SelectionState = { model: null, selectedItem: null, cursorDistanceM: null };

/** A selection belongs to one model, so reversing the route clears it. */
export function useRouteSelection(model: RouteModel): RouteSelection {
  const [state, setState] = useState(EMPTY_SELECTION);
  if (state.model !== null && state.model !== model) setState(EMPTY_SELECTION);

  const selectItem = useCallback(
    (selectedItem: RouteItem | null) => {
      const cursorDistanceM =
        selectedItem?.kind === 'waypoint' ? selectedItem.waypoint.passDistancesM[0] : null;
      setState({ model, selectedItem, cursorDistanceM });
    },
    [model],
  );

  /** Leaving the selected item clears it, so that the map zooms out to show the cursor. */
  function moveCursor(cursorDistanceM: number): void {
    setState(({ selectedItem }) => ({
      model,
      cursorDistanceM,
      selectedItem: isWithinItem(cursorDistanceM, selectedItem) ? selectedItem : null,
    }));
  }

  const { selectedItem, cursorDistanceM } = state;
  return { selectedItem, cursorDistanceM, selectItem, moveCursor };
}

function isWithinItem(distanceAlongM: number, item: RouteItem | null): boolean {
  if (item?.kind !== 'climb') return false;
  return distanceAlongM >= item.climb.startDistanceM && distanceAlongM <= getClimbEndM(item.climb);
}
