// Exports the release bundles for both phones and checks what they contain.
import assert from 'node:assert/strict';

import { OFFLINE_ENVIRONMENT, runExpoCli } from '../cli/expoCli';
import { createContentChecks } from './bundles/contentChecks';
import { readExportedBundle } from './bundles/exportedBundle';
import { createNetworkChecks } from './bundles/networkChecks';
import { runChecks, runInTemporaryDirectory } from './checkRunner';

const PLATFORMS = ['android', 'ios'];

void runInTemporaryDirectory(async (outputDirectory) => {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const exitCode = await runExpoCli(
    ['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory],
    OFFLINE_ENVIRONMENT,
  );
  assert.equal(exitCode, 0, 'expo export failed');

  for (const platform of PLATFORMS) {
    const bundle = readExportedBundle(outputDirectory, platform);
    const sizeMb = (bundle.bytecode.length / 1e6).toFixed(1);
    runChecks(`${platform}: ${bundle.modules.length} modules, ${sizeMb} MB`, {
      ...createContentChecks(bundle),
      ...createNetworkChecks(bundle),
    });
  }
});
