import { execFileSync } from 'node:child_process';

/** Runs an installed command offline and returns its output. `appVariant` is empty for the release. */
export function runCli(args: string[], appVariant = ''): string {
  return execFileSync('npx', ['--no', '--', ...args], {
    env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
