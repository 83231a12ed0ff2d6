import { spawn } from 'node:child_process';

/** Without these, the Expo CLI contacts its API and downloads React Native DevTools. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI in this terminal and resolves to its exit code. */
export function runExpoCli(args: string[], environment: Record<string, string>): Promise<number> {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => child.kill(signal));
  }
  return new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', (exitCode) => resolve(exitCode ?? 1));
  });
}
