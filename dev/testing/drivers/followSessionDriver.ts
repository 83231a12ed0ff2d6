import type { Fix } from '@core/follow/fix';
import type { FollowContext, FollowSession } from '@core/follow/session';
import {
  createFollowSession,
  type FollowAlert,
  type FollowEvent,
  reduceFollowSession,
} from '@core/follow/sessionReducer';
import { DEFAULT_SETTINGS } from '@core/settings/settings';

import { createFix, createSideOffset, STRAIGHT_PATH } from '../builders/fixes';
import { densifyOffsets, type Offset, parsePath } from '../builders/points';
import { createModel } from '../builders/routes';

const WALK_STEP_M = 5;

interface SessionDriverOptions extends Partial<Omit<FollowContext, 'route'>> {
  path?: string;
  pointSpacingM?: number;
  gapIndices?: number[];
}

/** Runs the reducer on a clock of its own. */
export interface SessionDriver {
  nowMs: number;
  session: FollowSession;
  /** The session after each event, oldest first. */
  history: FollowSession[];
  alerts: FollowAlert[];
  dispatchEvent: (event: FollowEvent) => void;
  /** Advances the clock and sends a `tick`. */
  advanceClock: (durationMs: number) => void;
  /** Sends one batch of fixes that were measured over the next seconds, one a second. */
  sendBatch: (offsets: Offset[], overrides?: Partial<Fix>) => void;
  /** Sends one fix a second, each at its distance beside `STRAIGHT_PATH`. */
  sendFixes: (crossTracksM: number[], overrides?: Partial<Fix>) => void;
  holdPosition: (crossTrackM: number, durationS: number, overrides?: Partial<Fix>) => void;
  walkPath: (path: string) => void;
  reverseRoute: () => void;
}

export function createSessionDriver({
  path = STRAIGHT_PATH,
  pointSpacingM = 10,
  gapIndices = [],
  ...settings
}: SessionDriverOptions = {}): SessionDriver {
  const routeOffsets = densifyOffsets(parsePath(path), pointSpacingM);
  let route = createModel(routeOffsets, { gapIndices });

  const driver: SessionDriver = {
    nowMs: 0,
    session: createFollowSession('route-1', 0),
    history: [],
    alerts: [],
    dispatchEvent(event) {
      const context = { ...DEFAULT_SETTINGS, ...settings, route };
      const { session, alerts } = reduceFollowSession(driver.session, event, context);
      driver.session = session;
      driver.history.push(session);
      driver.alerts.push(...alerts);
    },
    advanceClock(durationMs) {
      driver.nowMs += durationMs;
      driver.dispatchEvent({ type: 'tick', nowMs: driver.nowMs });
    },
    sendBatch(offsets, overrides) {
      const fixes = offsets.map((offset, index) =>
        createFix(offset, { time: driver.nowMs + (index + 1) * 1000, ...overrides }),
      );
      driver.nowMs += offsets.length * 1000;
      driver.dispatchEvent({ type: 'fixes', nowMs: driver.nowMs, fixes });
    },
    sendFixes(crossTracksM, overrides) {
      for (const offset of crossTracksM.map(createSideOffset)) {
        driver.sendBatch([offset], overrides);
      }
    },
    holdPosition(crossTrackM, durationS, overrides) {
      driver.sendFixes(Array<number>(durationS).fill(crossTrackM), overrides);
    },
    walkPath(walkedPath) {
      for (const offset of densifyOffsets(parsePath(walkedPath), WALK_STEP_M)) {
        driver.sendBatch([offset]);
      }
    },
    reverseRoute() {
      route = createModel(routeOffsets, { gapIndices, isReversed: !route.isReversed });
      driver.dispatchEvent({ type: 'reverse' });
    },
  };
  return driver;
}

/** Returns a driver that has just entered `offRoute` at 80 m. Its entry alert is not in `alerts`. */
export function createOffRouteDriver(): SessionDriver {
  const driver = createSessionDriver();
  driver.sendFixes([0, 80, 80, 80]);
  driver.alerts = [];
  return driver;
}
