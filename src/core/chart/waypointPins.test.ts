import { createProfile } from '@dev/testing/builders/routes';

import { createChartScale } from './chartScale';
import { layOutWaypointPins } from './waypointPins';
import { listWaypointPasses } from '../route/waypoints';

const profile = createProfile([0, 100], [3000, 400]);
const scale = createChartScale(profile, { width: 300, height: 100 });

function listPinNumbers(...passDistanceListsM: number[][]) {
  const waypoints = passDistanceListsM.map((passDistancesM, index) => ({
    lat: 0,
    lon: 0,
    name: '',
    ele: null,
    offRouteM: 0,
    number: index + 1,
    passDistancesM,
  }));
  return layOutWaypointPins(listWaypointPasses(waypoints), profile, scale, 20).map(
    ({ number }) => number,
  );
}

test('gives each pass of a waypoint a pin', () => {
  expect(listPinNumbers([500, 2500], [1500])).toEqual([1, 2, 1]);
});

test('leaves out a pin that would overlap the previous one', () => {
  expect(listPinNumbers([500], [650], [800])).toEqual([1, 3]);
});
