import { Platform } from 'react-native';

import type { AlertSignals } from '@services/alertPlayer';

export const NO_SIGNALS: AlertSignals = { sound: false, vibration: false };

/** Native resources, which the expo-notifications plugin copies from assets/sounds. */
export const ALERT_SOUND_NAME = 'off_route.wav';
export const SILENT_SOUND_NAME = 'silence.wav';

/**
 * Three 400 ms pulses, 250 ms apart. Android alternates pause and pulse durations. On iOS each
 * entry is the delay before a pulse of fixed length.
 */
export const VIBRATION_PATTERN_MS =
  Platform.OS === 'android' ? [0, 400, 250, 400, 250, 400] : [0, 650, 650];
