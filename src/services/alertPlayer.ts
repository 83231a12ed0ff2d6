import type { Settings } from '@core/settings/settings';

export type AlertSignals = Pick<Settings, 'sound' | 'vibration'>;

/** Sound and vibration while the app is in the foreground. */
export interface AlertPlayer {
  /** Plays the alert sound and three vibration pulses, as enabled by `signals`. */
  playOffRouteAlert: (signals: AlertSignals) => Promise<void>;
  /** Plays one short, soft haptic. */
  playRejoinHaptic: () => Promise<void>;
  /** Stops playback and frees the audio session. The next alert acquires it again. */
  release: () => Promise<void>;
}
