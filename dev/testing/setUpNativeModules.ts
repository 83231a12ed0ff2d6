// jest-expo lacks these Android-only modules, without which expo-notifications cannot be imported
// and so cannot be mocked automatically.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
  ExpoTopicSubscriptionModule: {},
});
