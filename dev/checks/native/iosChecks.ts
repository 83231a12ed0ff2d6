import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { z } from 'zod';

import { assertSameMembers, type Checks } from '../checkRunner';

/** docs/privacy.md gives the reason for each. */
const EXPECTED_PURPOSE_KEYS = [
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
];

const infoPlistSchema = z.looseObject({
  CFBundleDocumentTypes: z.array(z.object({ LSItemContentTypes: z.array(z.string()) })),
  NSAppTransportSecurity: z.object({ NSAllowsArbitraryLoads: z.boolean() }),
  UIBackgroundModes: z.array(z.string()),
  UTImportedTypeDeclarations: z.array(z.object({ UTTypeIdentifier: z.string() })),
});
const dictionarySchema = z.looseObject({});

export function createIosChecks(iosDirectory: string): Checks {
  const readText = (filePath: string): string =>
    readFileSync(path.join(iosDirectory, filePath), 'utf8');
  const readPlist = (fileName: string): unknown => plist.parse(readText(`Handrail/${fileName}`));

  const infoPlist = infoPlistSchema.parse(readPlist('Info.plist'));
  const xcodeProject = readText('Handrail.xcodeproj/project.pbxproj');

  return {
    'the background modes are exactly audio and location': () => {
      assertSameMembers(infoPlist.UIBackgroundModes, ['audio', 'location']);
    },
    'time-sensitive notifications are the only entitlement': () => {
      assert.deepEqual(dictionarySchema.parse(readPlist('Handrail.entitlements')), {
        'com.apple.developer.usernotifications.time-sensitive': true,
      });
    },
    'the purpose strings are exactly the expected ones, without Always location': () => {
      const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
      assertSameMembers(purposeKeys, EXPECTED_PURPOSE_KEYS);
    },
    "release builds drop the development client's local network keys": () => {
      assertIncludes(xcodeProject, 'Strip Local Network Keys for Release');
    },
    'the documents directory and AsyncStorage are excluded from backup': () => {
      assertIncludes(readText('Handrail/AppDelegate.swift'), 'isExcludedFromBackup = true');
      assert.notEqual(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
    },
    "MapLibre's default style resolves to a local URL": () => {
      assert.match(String(infoPlist.MLNTileServerBaseURL), /^file:\/\//);
    },
    'cleartext traffic is not enabled': () => {
      assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
    },
    'over-the-air updates are disabled': () => {
      const expoPlist = dictionarySchema.parse(readPlist('Supporting/Expo.plist'));
      assert.equal(expoPlist.EXUpdatesEnabled, false);
    },
    'the scene lifecycle is adopted': () => {
      assert.ok(infoPlist.UIApplicationSceneManifest, 'UIApplicationSceneManifest is missing');
    },
    'the notification sounds are resources': () => {
      assertIncludes(xcodeProject, 'off_route.wav in Resources');
      assertIncludes(xcodeProject, 'silence.wav in Resources');
    },
    '"Open with" accepts GPX files, as copies': () => {
      const { CFBundleDocumentTypes, UTImportedTypeDeclarations } = infoPlist;
      assert.deepEqual(CFBundleDocumentTypes, [{ LSItemContentTypes: ['com.topografix.gpx'] }]);
      assert.deepEqual(UTImportedTypeDeclarations, [{ UTTypeIdentifier: 'com.topografix.gpx' }]);
      assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
    },
  };
}

/** Unlike `assert.match`, does not print the whole file on failure. */
function assertIncludes(fileContent: string, expectedText: string): void {
  assert.ok(fileContent.includes(expectedText), `"${expectedText}" is missing`);
}
