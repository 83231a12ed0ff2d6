import type { AlertPlayer, AlertSignals } from '@services/alertPlayer';

import { toAsync } from './toAsync';

export interface FakeAlertPlayer extends AlertPlayer {
  playedAlerts: AlertSignals[];
  rejoinHapticCount: number;
  /** True from an alert with sound until `release`. */
  isAudioSessionActive: boolean;
}

export function createFakeAlertPlayer(): FakeAlertPlayer {
  const fake: FakeAlertPlayer = {
    playedAlerts: [],
    rejoinHapticCount: 0,
    isAudioSessionActive: false,
    playOffRouteAlert: toAsync(({ sound, vibration }) => {
      fake.playedAlerts.push({ sound, vibration });
      fake.isAudioSessionActive ||= sound;
    }),
    playRejoinHaptic: toAsync(() => {
      fake.rejoinHapticCount += 1;
    }),
    release: toAsync(() => {
      fake.isAudioSessionActive = false;
    }),
  };
  return fake;
}
