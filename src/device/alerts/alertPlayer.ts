import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';

import offRouteSound from '@assets/sounds/off_route.wav';
import type { AlertPlayer } from '@services/alertPlayer';

import { runAsPromise } from '../runAsPromise';
import { VIBRATION_PATTERN_MS } from './alertSignals';

export function createAlertPlayer(): AlertPlayer {
  let activePlayer: AudioPlayer | null = null;

  async function playSound(): Promise<void> {
    // A player that has finished stays at the end of the sound.
    const pendingSeek = activePlayer?.seekTo(0);
    activePlayer ??= createAudioPlayer(offRouteSound);
    const player = activePlayer;
    await Promise.all([configureAudioSession(), pendingSeek]);

    const isReleased = player !== activePlayer;
    if (isReleased) return;
    // expo-audio halves the volume on an interruption and does not always restore it.
    player.volume = 1;
    player.play();
  }

  return {
    async playOffRouteAlert({ sound, vibration }) {
      if (vibration) Vibration.vibrate(VIBRATION_PATTERN_MS);
      if (sound) await playSound();
    },
    playRejoinHaptic: () => impactAsync(ImpactFeedbackStyle.Soft),
    release: () =>
      runAsPromise(() => {
        const player = activePlayer;
        activePlayer = null;
        Vibration.cancel();
        if (player) destroyPlayer(player);
      }),
  };
}

/** Each call resets the options that it omits, so all are set together. */
function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
}

/** `pause` ends the audio session, `remove` unregisters the player and `release` frees it. */
function destroyPlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}
