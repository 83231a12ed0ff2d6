import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess } from '@services/locationSource';
import type { NotificationAccess, NotificationContent, NotificationKind } from '@services/notifier';

/** The phone's system settings, which survive a reload. */
export interface PhoneSettings {
  isAirplaneMode: boolean;
  locationAccess: LocationAccess;
  notificationAccess: NotificationAccess;
  freeSpaceBytes: number;
}

export interface PhoneNotification extends NotificationContent {
  kind: NotificationKind;
}

/** A dialog of the operating system, such as a permission prompt. */
export interface SystemDialog {
  title: string;
  message: string;
  actions: { label: string; onPress: () => void }[];
}

/** An effect that a phone would produce outside the screen. */
export interface PhoneEvent {
  kind: 'sound' | 'vibration' | 'haptic' | 'notification' | 'clipboard';
  description: string;
  timeMs: number;
}

export interface PhoneState extends PhoneSettings {
  /** The app is in the background while this or `isInSystemSettings` is true. */
  isLocked: boolean;
  isInSystemSettings: boolean;
  isKeptAwake: boolean;
  /** Makes the map throw while rendering, to reach the app's error screen. */
  shouldMapThrow: boolean;
  systemDialog: SystemDialog | null;
  notifications: PhoneNotification[];
  /** Oldest first. */
  events: PhoneEvent[];
  recordEvent: (kind: PhoneEvent['kind'], description: string) => void;
  /** Replaces any notification of the same kind. */
  addNotification: (notification: PhoneNotification) => void;
  removeNotification: (kind: NotificationKind) => void;
}

export type PhoneStore = StoreApi<PhoneState>;

function selectSettings(state: PhoneState): PhoneSettings {
  const { isAirplaneMode, locationAccess, notificationAccess, freeSpaceBytes } = state;
  return { isAirplaneMode, locationAccess, notificationAccess, freeSpaceBytes };
}

/** The state of the simulated operating system. */
export function createPhoneStore(): PhoneStore {
  return createStore<PhoneState>()(
    persist(
      (set, get): PhoneState => ({
        isAirplaneMode: false,
        locationAccess: 'undetermined',
        notificationAccess: 'undetermined',
        freeSpaceBytes: 32e9,
        isLocked: false,
        isInSystemSettings: false,
        isKeptAwake: false,
        shouldMapThrow: false,
        systemDialog: null,
        notifications: [],
        events: [],
        recordEvent(kind, description) {
          set(({ events }) => ({ events: [...events, { kind, description, timeMs: Date.now() }] }));
        },
        addNotification(notification) {
          get().removeNotification(notification.kind);
          set({ notifications: [notification, ...get().notifications] });
        },
        removeNotification(kind) {
          set({ notifications: get().notifications.filter((other) => other.kind !== kind) });
        },
      }),
      { name: 'simulator/phone', partialize: selectSettings },
    ),
  );
}
