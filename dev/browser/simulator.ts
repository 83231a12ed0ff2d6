import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { NotificationResponse } from '@services/notifier';

import { createPhoneStore, type PhoneState, type PhoneStore } from './phoneStore';
import { createEmitter, type Emitter } from '../fakes/emitter';
import { createWalkStore, type WalkState, type WalkStore } from '../walk/walkStore';

/** Everything outside the app: the panel changes it, and the browser services report it. */
export interface Simulator {
  phoneStore: PhoneStore;
  walkStore: WalkStore;
  notificationResponses: Emitter<NotificationResponse>;
  tileServerOrigin: string;
}

/** A test passes the origin of its own server as the `tileServer` query parameter. */
function getTileServerOrigin(): string {
  const query = new URLSearchParams(window.parent.location.search);
  const origin = query.get('tileServer') ?? process.env.EXPO_PUBLIC_TILE_SERVER_ORIGIN;
  if (!origin) throw new Error('EXPO_PUBLIC_TILE_SERVER_ORIGIN is not set; use `npm run dev`');
  return origin;
}

export function createSimulator(): Simulator {
  return {
    phoneStore: createPhoneStore(),
    walkStore: createWalkStore(),
    notificationResponses: createEmitter(),
    tileServerOrigin: getTileServerOrigin(),
  };
}

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = use(SimulatorContext);
  if (!simulator) throw new Error('useSimulator must be called inside SimulatorContext');
  return simulator;
}

export function usePhone(): [PhoneState, (patch: Partial<PhoneState>) => void] {
  const { phoneStore } = useSimulator();
  return [useStore(phoneStore), phoneStore.setState];
}

export function useWalk(): [WalkState, (patch: Partial<WalkState>) => void] {
  const { walkStore } = useSimulator();
  return [useStore(walkStore), walkStore.setState];
}
