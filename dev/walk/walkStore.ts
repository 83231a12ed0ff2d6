import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Fix } from '@core/follow/fix';
import { clamp } from '@core/math';
import { getTotalDistanceM } from '@core/route/routePoints';

import {
  computeCourseDeg,
  computePosition,
  findStrayBearingDeg,
  type Walker,
  type WalkRoute,
} from './walkerPosition';

export const FIX_INTERVAL_MS = 1000;

const WALKING_SPEED_MPS = 1.25;

const WALKER_AT_START: Walker = {
  distanceAlongM: 0,
  offsetM: 0,
  targetOffsetM: 0,
  offsetBearingDeg: 0,
  isBackward: false,
};

/** The values that a control sets directly, with `setState`. */
export interface WalkOptions extends Walker {
  isWalking: boolean;
  /** Multiplies the walking speed. The clock always runs in real time. */
  speedFactor: number;
  accuracyM: number;
  hasGpsSignal: boolean;
  hasCompass: boolean;
  /** Angle between the course and the direction in which the phone points. */
  compassOffsetDeg: number;
}

export interface WalkState extends WalkOptions {
  /** Null outside Follow. */
  route: WalkRoute | null;
  lastFix: Fix | null;
  startWalk: (route: WalkRoute) => void;
  /** Keeps the position, and walks on in the direction of `reversedRoute`. */
  reverseRoute: (reversedRoute: WalkRoute) => void;
  endWalk: () => void;
  /** Walks `offsetM` away from the route and waits there. */
  leaveRoute: (offsetM: number) => void;
  rejoinRoute: () => void;
  /** Moves the walker for the time since the previous call, and measures `lastFix`. */
  advanceWalk: () => void;
}

export type WalkStore = StoreApi<WalkState>;

function moveWalker(route: WalkRoute, walker: Walker, stepM: number): Partial<Walker> {
  const { distanceAlongM, offsetM, targetOffsetM, isBackward } = walker;
  if (offsetM > 0 || targetOffsetM > 0) {
    return { offsetM: clamp(targetOffsetM, offsetM - stepM, offsetM + stepM) };
  }
  const nextDistanceM = distanceAlongM + (isBackward ? -stepM : stepM);
  return { distanceAlongM: clamp(nextDistanceM, 0, getTotalDistanceM(route.points)) };
}

function createFix(route: WalkRoute, previous: WalkOptions, current: WalkOptions): Fix {
  const isMoving =
    current.distanceAlongM !== previous.distanceAlongM || current.offsetM !== previous.offsetM;
  return {
    ...computePosition(route, current),
    accuracyM: current.accuracyM,
    headingDeg: isMoving ? computeCourseDeg(route, current) : null,
    speedMps: isMoving ? WALKING_SPEED_MPS * current.speedFactor : 0,
    time: Date.now(),
  };
}

/** Simulates a hiker on the followed route. */
export function createWalkStore(): WalkStore {
  let previousTimeMs = 0;

  return createStore<WalkState>()((set, get) => ({
    ...WALKER_AT_START,
    isWalking: true,
    speedFactor: 10,
    accuracyM: 6,
    hasGpsSignal: true,
    hasCompass: true,
    compassOffsetDeg: 0,
    route: null,
    lastFix: null,

    startWalk(route) {
      previousTimeMs = Date.now();
      set({ ...WALKER_AT_START, route });
    },
    reverseRoute(route) {
      const distanceAlongM = getTotalDistanceM(route.points) - get().distanceAlongM;
      set({ route, distanceAlongM, isBackward: false });
    },
    endWalk: () => set({ ...WALKER_AT_START, route: null, isWalking: true }),
    leaveRoute(targetOffsetM) {
      const { route, distanceAlongM, offsetM } = get();
      if (route && offsetM === 0) {
        set({ offsetBearingDeg: findStrayBearingDeg(route, distanceAlongM, targetOffsetM) });
      }
      set({ targetOffsetM, isWalking: true });
    },
    rejoinRoute: () => set({ targetOffsetM: 0, isWalking: true }),
    advanceWalk() {
      const previous = get();
      const { route, isWalking, speedFactor, hasGpsSignal } = previous;
      if (!route) return;
      const elapsedS = (Date.now() - previousTimeMs) / 1000;
      previousTimeMs = Date.now();
      if (isWalking) set(moveWalker(route, previous, WALKING_SPEED_MPS * speedFactor * elapsedS));
      if (hasGpsSignal) set({ lastFix: createFix(route, previous, get()) });
    },
  }));
}
