import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const appFolder = fileURLToPath(new URL('..', import.meta.url));
export const { resolve } = createRequire(import.meta.url);

/** Runs Expo's command line without its hosted services. */
export function expo(args, cwd = appFolder) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  execFileSync(process.execPath, [resolve('expo/bin/cli'), ...args], { cwd, env, stdio: 'inherit' });
}
