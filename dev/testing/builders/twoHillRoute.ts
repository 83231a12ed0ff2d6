import { createGpx } from './gpx';
import type { Offset } from './points';

/** Due north for 10 km, with climbs from 1 to 3 km (300 m) and from 6 to 8 km (500 m). */
const CORNERS: Offset[] = [
  [0, 0, 1000],
  [0, 1000, 1000],
  [0, 3000, 1300],
  [0, 5000, 1100],
  [0, 6000, 1100],
  [0, 8000, 1600],
  [0, 10_000, 1200],
];

export const TWO_HILL_GPX = createGpx(CORNERS, {
  name: 'Two hills',
  waypoints: [
    { name: 'Summit', offset: [0, 8000] },
    { name: 'Hut', offset: [350, 5000, 1120] },
  ],
});
