import {
  formatTrekDays,
  formatWalkingTime,
  formatWaypointName,
  formatWaypointOffset,
} from './routeTexts';
import type { RouteWaypoint } from '../route/waypoints';

const WAYPOINT: RouteWaypoint = {
  lat: 46.5,
  lon: 8,
  name: '',
  ele: null,
  number: 4,
  passDistancesM: [0],
  offRouteM: 0,
};

test.each([
  [0, '0 min'],
  [0.2, '1 min'],
  [23, '25 min'],
  [238, '4 h'],
  [316, '5 h 15'],
  [4644, '77 h'],
])('formats a walking time of %d minutes as %s', (minutes, expectedText) => {
  expect(formatWalkingTime(minutes)).toBe(expectedText);
});

test('divides a trek into days', () => {
  expect(formatTrekDays(77 * 60)).toBe('11 days at 7 h a day');
});

test('names an unnamed waypoint by its number', () => {
  expect(formatWaypointName(WAYPOINT)).toBe('Waypoint 4');
});

test.each([
  [49, null],
  [50, '50 m off the route'],
  [2400, '2.4 km off the route'],
])('formats an offRouteM of %d as %s', (offRouteM, expectedText) => {
  expect(formatWaypointOffset({ ...WAYPOINT, offRouteM }, 'metric')).toBe(expectedText);
});
