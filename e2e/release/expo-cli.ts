import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const FRONTEND_DIRECTORY = fileURLToPath(new URL('../../frontend', import.meta.url));
export const RELEASE_API_URL = 'https://ferngate.example.org';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's CLI with no network. Rejects with its stderr when it exits with a failure. */
export async function runExpo(
  args: string[],
  { cwd = FRONTEND_DIRECTORY, apiUrl = RELEASE_API_URL } = {}
) {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}
