import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { createAlertPlayer } from './alertPlayer';

const mockPlayer = {
  volume: 1,
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(() => Promise.resolve()),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock('expo-haptics');

const SOUND_ONLY = { sound: true, vibration: false };
const VIBRATION_ONLY = { sound: false, vibration: true };
const vibrate = jest.spyOn(Vibration, 'vibrate');
const cancelVibration = jest.spyOn(Vibration, 'cancel');

beforeEach(() => {
  jest.clearAllMocks();
});

describe('sound', () => {
  test('plays once, without vibration, when only sound is enabled', async () => {
    await createAlertPlayer().playOffRouteAlert(SOUND_ONLY);

    expect(mockPlayer.play).toHaveBeenCalledTimes(1);
    expect(vibrate).not.toHaveBeenCalled();
  });

  test('enables silent mode, ducking and background playback in one call', async () => {
    await createAlertPlayer().playOffRouteAlert(SOUND_ONLY);

    expect(jest.mocked(setAudioModeAsync).mock.calls).toEqual([
      [{ interruptionMode: 'duckOthers', playsInSilentMode: true, shouldPlayInBackground: true }],
    ]);
  });

  test('seeks to the start before a replay', async () => {
    const alertPlayer = createAlertPlayer();
    await alertPlayer.playOffRouteAlert(SOUND_ONLY);

    await alertPlayer.playOffRouteAlert(SOUND_ONLY);

    const [seekOrder] = mockPlayer.seekTo.mock.invocationCallOrder;
    const [, replayOrder] = mockPlayer.play.mock.invocationCallOrder;
    expect(mockPlayer.seekTo.mock.calls).toEqual([[0]]);
    expect(seekOrder).toBeLessThan(replayOrder);
  });

  test('restores a volume that an interruption lowered', async () => {
    mockPlayer.volume = 0.5;

    await createAlertPlayer().playOffRouteAlert(SOUND_ONLY);

    expect(mockPlayer.volume).toBe(1);
  });
});

describe('vibration', () => {
  test('uses the three-pulse pattern of the platform', async () => {
    await createAlertPlayer().playOffRouteAlert(VIBRATION_ONLY);

    const expectedPattern = Platform.select({
      android: [0, 400, 250, 400, 250, 400],
      ios: [0, 650, 650],
    });
    expect(vibrate.mock.calls).toEqual([[expectedPattern]]);
  });

  test('creates no audio player when sound is disabled', async () => {
    await createAlertPlayer().playOffRouteAlert(VIBRATION_ONLY);

    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  test('runs even when the audio session fails', async () => {
    jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session is busy'));

    const playback = createAlertPlayer().playOffRouteAlert({ sound: true, vibration: true });

    await expect(playback).rejects.toThrow('Session is busy');
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  test('confirms a rejoin with one soft haptic', async () => {
    await createAlertPlayer().playRejoinHaptic();

    expect(jest.mocked(impactAsync).mock.calls).toEqual([[ImpactFeedbackStyle.Soft]]);
  });
});

describe('release', () => {
  test('stops the sound and the vibration', async () => {
    const alertPlayer = createAlertPlayer();
    await alertPlayer.playOffRouteAlert({ sound: true, vibration: true });

    await alertPlayer.release();

    expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
    expect(cancelVibration).toHaveBeenCalledTimes(1);
  });

  test('frees the native player once when called twice', async () => {
    const alertPlayer = createAlertPlayer();
    await alertPlayer.playOffRouteAlert(SOUND_ONLY);

    await Promise.all([alertPlayer.release(), alertPlayer.release()]);

    expect(mockPlayer.release).toHaveBeenCalledTimes(1);
  });

  test('cancels a sound that has not started', async () => {
    const alertPlayer = createAlertPlayer();

    await Promise.all([alertPlayer.playOffRouteAlert(SOUND_ONLY), alertPlayer.release()]);

    expect(mockPlayer.play).not.toHaveBeenCalled();
  });

  test('lets the next alert create a new player', async () => {
    const alertPlayer = createAlertPlayer();
    await alertPlayer.playOffRouteAlert(SOUND_ONLY);
    await alertPlayer.release();

    await alertPlayer.playOffRouteAlert(SOUND_ONLY);

    expect(createAudioPlayer).toHaveBeenCalledTimes(2);
  });
});
