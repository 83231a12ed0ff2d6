// `jest.mock('expo-notifications')` imports the real package to derive the mock from it.

// jest-expo lacks these two Android modules, which that import requires.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
});

// jest-expo identifies itself as Expo Go, about which that import warns.
jest.mock('expo/src/environment/ExpoGo');
