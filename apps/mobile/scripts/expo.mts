import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const appFolder = fileURLToPath(new URL('..', import.meta.url));

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line on the app, with no network, and gives what it printed. */
export async function expo(args: string[], settings: Record<string, string> = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [cli, ...args], {
    cwd: appFolder,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
  return stdout;
}
