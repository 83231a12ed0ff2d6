import { Accuracy, type LocationOptions } from 'expo-location';

/** Returns the options that the watcher and the background task share. */
export function buildLocationOptions(intervalMs: number): LocationOptions {
  return {
    // The default is 100 m. BestForNavigation is meant for a phone on external power.
    accuracy: Accuracy.Highest,
    // Android otherwise derives a distance filter from `accuracy` and reports nothing at rest.
    distanceInterval: 0,
    // Android only; iOS reports about once a second.
    timeInterval: intervalMs,
    // The dialog asks for network positioning, and declining it rejects the request.
    mayShowUserSettingsDialog: false,
  };
}
