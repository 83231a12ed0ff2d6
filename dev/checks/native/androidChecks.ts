import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { assertSameMembers, type Checks } from '../checkRunner';
import { readLinkedLibraries } from './linkedLibraries';
import { findMavenPermissions } from './mavenPermissions';

const { Manifest } = AndroidConfig;

/** docs/privacy.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

export async function createAndroidChecks(androidDirectory: string): Promise<Checks> {
  const mainDirectory = path.join(androidDirectory, 'app/src/main');
  const manifest = await Manifest.readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  const application = Manifest.getMainApplicationOrThrow(manifest);

  return {
    ...createPermissionChecks(manifest),
    'cloud backup is disabled': () => {
      assert.equal(application.$['android:allowBackup'], 'false');
    },
    'cleartext traffic is not enabled': () => {
      assert.equal(application.$['android:usesCleartextTraffic'], undefined);
    },
    'over-the-air updates are disabled': () => {
      const key = 'expo.modules.updates.ENABLED';
      assert.equal(Manifest.getMainApplicationMetaDataValue(manifest, key), 'false');
    },
    'Firebase has no project to connect to': () => {
      const buildScript = readFileSync(path.join(androidDirectory, 'app/build.gradle'), 'utf8');
      assert.ok(!buildScript.includes('google-services'), 'the google-services plugin is applied');
    },
    'no media or recording service is declared': () => {
      assert.deepEqual(application.service ?? [], []);
    },
    'the notification sounds are resources': () => {
      const sounds = readdirSync(path.join(mainDirectory, 'res/raw'));
      assertSameMembers(sounds, ['off_route.wav', 'silence.wav']);
    },
    '"Open with" accepts the MIME types that GPX files arrive with': () => {
      assertSameMembers(listViewMimeTypes(manifest), [
        'application/gpx',
        'application/gpx+xml',
        'application/octet-stream',
        'application/xml',
        'text/xml',
      ]);
    },
  };
}

function createPermissionChecks({ manifest }: AndroidConfig.Manifest.AndroidManifest): Checks {
  const libraries = readLinkedLibraries();
  const appEntries = (manifest['uses-permission'] ?? []).map((entry) => entry.$);
  const removedPermissions = appEntries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const mergedPermissions = [
    ...appEntries.map((entry) => entry['android:name']),
    ...libraries.permissions,
    ...libraries.mavenArtifacts.flatMap((artifact) => findMavenPermissions(artifact) ?? []),
  ].filter((permission) => !removedPermissions.includes(permission));

  return {
    'the permissions of every Maven dependency are recorded in mavenPermissions.ts': () => {
      const unknownArtifacts = libraries.mavenArtifacts.filter(
        (artifact) => findMavenPermissions(artifact) === null,
      );
      assertSameMembers(unknownArtifacts, []);
    },
    'the app and its libraries merge to exactly the expected permissions': () => {
      assertSameMembers(mergedPermissions, EXPECTED_PERMISSIONS);
    },
  };
}

function listViewMimeTypes(manifest: AndroidConfig.Manifest.AndroidManifest): string[] {
  return (Manifest.getMainActivityOrThrow(manifest)['intent-filter'] ?? [])
    .filter(({ action }) => action?.[0].$['android:name'] === 'android.intent.action.VIEW')
    .flatMap(({ data }) => data ?? [])
    .flatMap((entry) => entry.$['android:mimeType'] ?? []);
}
