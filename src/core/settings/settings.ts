export const THRESHOLD_OPTIONS_M = [25, 50, 100, 200] as const;

export type Units = 'metric' | 'imperial';
export type MapOrientation = 'north' | 'heading';
export type GpsMode = 'precise' | 'saver';

export interface Settings {
  thresholdM: (typeof THRESHOLD_OPTIONS_M)[number];
  sound: boolean;
  vibration: boolean;
  orientation: MapOrientation;
  units: Units;
  keepAwake: boolean;
  gpsMode: GpsMode;
  backgroundAlerts: boolean;
  /** False once the hiker has chosen "Don't ask again". */
  shouldOfferBackgroundAlerts: boolean;
  theme: 'system' | 'light' | 'dark';
}

export const DEFAULT_SETTINGS: Settings = {
  thresholdM: 50,
  sound: true,
  vibration: true,
  orientation: 'north',
  units: 'metric',
  keepAwake: false,
  gpsMode: 'precise',
  backgroundAlerts: false,
  shouldOfferBackgroundAlerts: true,
  theme: 'system',
};
