import { Platform } from 'react-native';

/** Defines a suite under one of the two phone presets only. */
export function describePlatform(platform: 'android' | 'ios', defineTests: () => void): void {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
