import type { Compass } from '@services/compass';

import { createEmitter } from './emitter';
import { toAsync } from './toAsync';

export interface FakeCompass extends Compass {
  /** Until this is called, the fake behaves like a phone without a magnetometer. */
  emitHeading: (headingDeg: number) => void;
  getWatcherCount: () => number;
}

export function createFakeCompass(): FakeCompass {
  const headings = createEmitter<number>();
  return {
    watchHeading: toAsync(headings.subscribe),
    emitHeading: headings.emit,
    getWatcherCount: headings.getSubscriptionCount,
  };
}
