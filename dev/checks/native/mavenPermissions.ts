import { LAUNCHER_BADGE_PERMISSIONS } from '../../../plugins/blockedAndroidPermissions';

// Only a Gradle build downloads Maven artifacts, so their permissions are recorded here by prefix
// of `group:name`. docs/release-checklist.md compares the result with a real build.

const PERMISSIONS_BY_PREFIX: Record<string, string[]> = {
  'androidx.media3:': ['android.permission.ACCESS_NETWORK_STATE', 'android.permission.WAKE_LOCK'],
  'com.android.installreferrer:': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger': LAUNCHER_BADGE_PERMISSIONS,
  'org.maplibre.gl:': [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
  ],
};

const PREFIXES_WITHOUT_PERMISSIONS = [
  'androidx.annotation:',
  'androidx.appcompat:',
  'androidx.compose.',
  'androidx.coordinatorlayout:',
  // Declares only a signature permission that is private to the app.
  'androidx.core:',
  'androidx.documentfile:',
  'androidx.fragment:',
  'androidx.graphics:',
  'androidx.lifecycle:',
  'androidx.room:',
  'androidx.swiperefreshlayout:',
  'androidx.tracing:',
  'androidx.transition:',
  'androidx.vectordrawable:',
  'com.facebook.fresco:',
  'com.facebook.react:',
  'com.google.android.gms:play-services-location',
  'com.google.android.material:',
  'com.google.code.gson:',
  'com.squareup.',
  'commons-codec:',
  'commons-io:',
  'io.github.lukmccall.pika:',
  'org.brotli:',
  'org.jetbrains.kotlin',
];

/** Returns null for an artifact that is not recorded above. */
export function findMavenPermissions(artifact: string): string[] | null {
  if (PREFIXES_WITHOUT_PERMISSIONS.some((prefix) => artifact.startsWith(prefix))) return [];
  const prefix = Object.keys(PERMISSIONS_BY_PREFIX).find((key) => artifact.startsWith(key));
  return prefix === undefined ? null : PERMISSIONS_BY_PREFIX[prefix];
}
