import assert from 'node:assert/strict';

import { devDependencies } from '../../../package.json';
import { assertSameMembers, type Checks } from '../checkRunner';
import type { ExportedBundle } from './exportedBundle';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

/** Metro's own polyfills have no leading slash; `/app?ctx=` is expo-router's list of screens. */
const RELEASE_PATH_PATTERN = /^[^/]|^\/(index\.ts$|app[/?]|assets\/|src\/)/;
const TEST_PATH_PATTERN = /\.(test|spec)\.tsx?$/;

export function createContentChecks({
  bytecode,
  modules,
  assetExtensions,
}: ExportedBundle): Checks {
  return {
    'is Hermes bytecode': () => {
      assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
    },
    'has nothing from dev/, e2e/, bench/ or a test': () => {
      const unexpectedPaths = modules
        .filter(({ packageName }) => packageName === null)
        .map(({ path }) => path)
        .filter((path) => !RELEASE_PATH_PATTERN.test(path) || TEST_PATH_PATTERN.test(path));
      assertSameMembers(unexpectedPaths, []);
    },
    'has no development dependency, such as maplibre-gl or react-native-web': () => {
      const unexpectedPackages = modules
        .flatMap(({ packageName }) => packageName ?? [])
        .filter((name) => name in devDependencies);
      assertSameMembers(unexpectedPackages, []);
    },
    'has the alert sound and the fonts': () => {
      assert.ok(assetExtensions.includes('wav'), 'no wav asset was exported');
      assert.ok(assetExtensions.includes('ttf'), 'no ttf asset was exported');
    },
  };
}
