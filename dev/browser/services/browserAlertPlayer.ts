import { Asset } from 'expo-asset';

import offRouteSound from '@assets/sounds/off_route.wav';
import type { AlertPlayer } from '@services/alertPlayer';

import { toAsync } from '../../fakes/toAsync';
import { animateVibration } from '../hostPage';
import type { PhoneStore } from '../phoneStore';

export function createBrowserAlertPlayer(phoneStore: PhoneStore): AlertPlayer {
  const { recordEvent } = phoneStore.getState();
  const audio = new Audio(Asset.fromModule(offRouteSound).uri);

  return {
    async playOffRouteAlert({ sound, vibration }) {
      if (vibration) {
        animateVibration(3);
        recordEvent('vibration', 'Three vibration pulses');
      }
      if (sound) {
        audio.currentTime = 0;
        await audio.play();
        recordEvent('sound', 'Alert sound');
      }
    },
    playRejoinHaptic: toAsync(() => {
      animateVibration(1);
      recordEvent('haptic', 'Soft haptic');
    }),
    release: toAsync(() => audio.pause()),
  };
}
