import type { LatLon } from '../geo/types';

/** One GPS measurement. */
export interface Fix extends LatLon {
  /** Horizontal accuracy radius; Infinity when the platform reports none. */
  accuracyM: number;
  /** Altitude above mean sea level. */
  altM: number | null;
  /** Course over ground, clockwise from true north. */
  headingDeg: number | null;
  speedMps: number | null;
  /** Epoch milliseconds. */
  time: number;
}
