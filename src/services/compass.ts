import type { Unsubscribe } from './subscription';

export interface Compass {
  /** Emits unsmoothed headings in [0, 360) from true north, and nothing without a sensor. */
  watchHeading: (listener: (headingDeg: number) => void) => Promise<Unsubscribe>;
}
