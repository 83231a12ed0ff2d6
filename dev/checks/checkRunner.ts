import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Maps a description to a function that throws when the description does not hold. */
export type Checks = Record<string, () => void>;

/** Prints one line for each check, and sets the exit code to 1 if any fails. */
export function runChecks(title: string, checks: Checks): void {
  console.log(`\n${title}`);
  for (const [description, runCheck] of Object.entries(checks)) {
    try {
      runCheck();
      console.log(`  ✓ ${description}`);
    } catch (error) {
      console.error(`  ✗ ${description}\n${String(error).replace(/^/gm, '      ')}`);
      process.exitCode = 1;
    }
  }
}

/** Compares two collections, ignoring order and duplicates. */
export function assertSameMembers(actual: string[], expected: string[]): void {
  const unexpected = [...new Set(actual)].filter((member) => !expected.includes(member));
  const missing = expected.filter((member) => !actual.includes(member));
  assert.ok(
    unexpected.length + missing.length === 0,
    `unexpected: [${unexpected.join(', ')}]; missing: [${missing.join(', ')}]`,
  );
}

export async function runInTemporaryDirectory(
  operation: (directory: string) => Promise<void>,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'handrail-check-'));
  try {
    await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
