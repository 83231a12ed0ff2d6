import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const MANIFEST_PATHS = ['src/main/AndroidManifest.xml', 'src/release/AndroidManifest.xml'];
const BUILD_SCRIPT_PATHS = ['build.gradle', 'build.gradle.kts'];
const PERMISSION_PATTERN = /<uses-permission[^>]*?android:name="([^"]+)"/g;
const MAVEN_ARTIFACT_PATTERN =
  /^\s*(?:api|implementation|releaseImplementation)[ (]+['"]([\w.-]+:[\w.-]+)/gm;

const sourceSchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(sourceSchema) })),
});
const reactNativeModulesSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.object({ android: sourceSchema }) })),
});

interface LinkedLibraries {
  /** Declared in the libraries' own manifests, which Gradle merges into the app's. */
  permissions: string[];
  /** The `group:name` of their direct release dependencies, whose manifests Gradle merges too. */
  mavenArtifacts: string[];
}

/** Reads the Android projects in node_modules that autolinking adds to the build. */
export function readLinkedLibraries(): LinkedLibraries {
  const { modules } = expoModulesSchema.parse(runAutolinking('resolve'));
  const { dependencies } = reactNativeModulesSchema.parse(runAutolinking('react-native-config'));
  const directories = [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);

  return {
    permissions: findMatches(directories, MANIFEST_PATHS, PERMISSION_PATTERN),
    mavenArtifacts: findMatches(directories, BUILD_SCRIPT_PATHS, MAVEN_ARTIFACT_PATTERN),
  };
}

function runAutolinking(command: string): unknown {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform=android', '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
}

/** Returns the first capture group of every match, in those of the files that exist. */
function findMatches(directories: string[], relativePaths: string[], pattern: RegExp): string[] {
  return directories
    .flatMap((directory) => relativePaths.map((relativePath) => path.join(directory, relativePath)))
    .filter((filePath) => existsSync(filePath))
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(pattern)])
    .map((match) => match[1]);
}
