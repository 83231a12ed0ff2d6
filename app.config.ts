// Lets this file and its plugins import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { BLOCKED_ANDROID_PERMISSIONS } from './plugins/blockedAndroidPermissions';
import { DARK_COLORS, LIGHT_COLORS } from './src/ui/tokens';

const APPLICATION_ID = 'app.handrail.hiking';
const GPX_MIME_TYPE = 'application/gpx+xml';
const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';

/** Mail, chat and file apps label GPX files with any of these, and their URIs have no extension. */
const OPEN_WITH_MIME_TYPES = [
  GPX_MIME_TYPE,
  'application/gpx',
  'application/octet-stream',
  'application/xml',
  'text/xml',
];

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  adaptiveIcon: {
    foregroundImage: './assets/images/adaptive-icon-foreground.png',
    backgroundImage: './assets/images/adaptive-icon-background.png',
    monochromeImage: './assets/images/adaptive-icon-monochrome.png',
  },
  allowBackup: false,
  // expo-task-manager delivers fixes as persisted jobs, which crash without this permission.
  permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT', 'BROWSABLE'],
      // A `file:` URI from another app is unreadable without the storage permission.
      data: OPEN_WITH_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ],
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  icon: {
    light: './assets/images/icon.png',
    dark: './assets/images/icon-dark.png',
    tinted: './assets/images/icon-tinted.png',
  },
  config: { usesNonExemptEncryption: false },
  // Lets an off-route alert through a Focus mode.
  entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  infoPlist: {
    // `audio` plays the alert while the phone is locked and muted.
    UIBackgroundModes: ['audio', 'location'],
    // Every map view first loads MapLibre's demo style from this base URL.
    MLNTileServerBaseURL: 'file:///nonexistent',
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'GPX route',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [GPX_TYPE_IDENTIFIER],
      },
    ],
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
        UTTypeDescription: 'GPX route',
        UTTypeConformsTo: ['public.xml'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['gpx'],
          'public.mime-type': [GPX_MIME_TYPE],
        },
      },
    ],
  },
  // CocoaPods adds the required-reason APIs from each library's own manifest.
  privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
};

const plugins: ExpoConfig['plugins'] = [
  // Mods run in reverse order, so this one runs after those whose additions it removes.
  './plugins/withoutUnusedCapabilities.ts',
  './plugins/withBackupExclusion.ts',
  ['expo-router', { sitemap: false }],
  '@maplibre/maplibre-react-native',
  // Without scene support, a build made with Xcode 27 crashes at launch.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash-light.png',
      imageWidth: 200,
      backgroundColor: LIGHT_COLORS.background,
      dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_COLORS.background },
    },
  ],
  [
    'expo-notifications',
    {
      icon: './assets/images/notification-icon.png',
      color: LIGHT_COLORS.routeLine,
      sounds: ['./assets/sounds/off_route.wav', './assets/sounds/silence.wav'],
    },
  ],
  // App Store validation requires the motion and microphone strings, because these two libraries
  // link those APIs. The app requests neither permission.
  [
    'expo-location',
    {
      isAndroidForegroundServiceEnabled: true,
      locationWhenInUsePermission:
        'Handrail shows where you are on your route and warns you if you leave it. Your location stays on this phone.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: 'Handrail does not use your motion and fitness activity.',
    },
  ],
  [
    'expo-audio',
    {
      // Would add a media foreground service on Android, where the notification plays the alert.
      enableBackgroundPlayback: false,
      recordAudioAndroid: false,
      microphonePermission: 'Handrail only plays alerts. It does not use the microphone.',
    },
  ],
];

const config: ExpoConfig = {
  name: 'Handrail',
  slug: 'handrail',
  version,
  scheme: 'handrail',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  android,
  ios,
  plugins,
};

export default config;
