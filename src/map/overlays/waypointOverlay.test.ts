import type { RouteWaypoint } from '@core/route/waypoints';
import { createPosition } from '@dev/testing/builders/points';
import { parseFeatures } from '@dev/testing/geoJson';
import { LIGHT_COLORS } from '@ui/tokens';

import { createWaypointOverlay } from './waypointOverlay';

function createWaypoint(number: number): RouteWaypoint {
  const distanceM = number * 2000;
  const position = createPosition([0, distanceM]);
  return { ...position, name: '', ele: null, number, passDistancesM: [distanceM], offRouteM: 0 };
}

function listProperties(waypoints: RouteWaypoint[], zoom: number, kind: string) {
  return parseFeatures(createWaypointOverlay(waypoints, zoom, LIGHT_COLORS).geoJson)
    .map(({ properties }) => properties)
    .filter((properties) => properties.kind === kind);
}

const TREK_WAYPOINTS = Array.from({ length: 243 }, (_, index) => createWaypoint(index + 1));

test('shows only the waypoints that have room on the overview of a trek', () => {
  expect(listProperties(TREK_WAYPOINTS, 5, 'badge')).toHaveLength(6);
});

test('shows every waypoint of a trek at walking zoom', () => {
  expect(listProperties(TREK_WAYPOINTS, 14, 'badge')).toHaveLength(243);
});

test('centers the digits of a number on its badge', () => {
  expect(listProperties([createWaypoint(207)], 14, 'digit')).toMatchObject([
    { image: 'digit2', offset: [-21, 0] },
    { image: 'digit0', offset: [0, 0] },
    { image: 'digit7', offset: [21, 0] },
  ]);
});
