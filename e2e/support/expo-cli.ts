import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

type ExpoOptions = Readonly<{ cwd?: string; environment?: Record<string, string> }>;

/** Runs the Expo CLI without contacting any outside host, and returns its standard output. */
export function runExpo(args: readonly string[], options: ExpoOptions = {}): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: options.cwd ?? ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.environment },
    encoding: 'utf8',
  });
}
