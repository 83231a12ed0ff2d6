// Generates the Android and iOS projects in a temporary copy and checks what they declare.
import assert from 'node:assert/strict';
import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';

import { runChecks, runInTemporaryDirectory } from './checkRunner';
import { OFFLINE_ENVIRONMENT, runExpoCli } from '../cli/expoCli';
import { createAndroidChecks } from './native/androidChecks';
import { createIosChecks } from './native/iosChecks';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
  'src/ui/tokens.ts',
  'tsconfig.json',
];

void runInTemporaryDirectory(async (projectDirectory) => {
  for (const input of PREBUILD_INPUTS) {
    await cp(input, path.join(projectDirectory, input), { recursive: true });
  }
  await symlink(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );

  const exitCode = await runExpoCli(
    ['prebuild', projectDirectory, '--no-install'],
    OFFLINE_ENVIRONMENT,
  );
  assert.equal(exitCode, 0, 'expo prebuild failed');

  runChecks('Android', await createAndroidChecks(path.join(projectDirectory, 'android')));
  runChecks('iOS', createIosChecks(path.join(projectDirectory, 'ios')));
});
