import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';
import type { DevAddresses } from './addresses';

const APP_DIRECTORY = new URL('app/', import.meta.url);
const EXPO_CLI_PATH = createRequire(APP_DIRECTORY).resolve('expo/bin/cli');
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** By default Metro leaves cores idle, and starts only one worker on two. */
export const WORKER_ARGUMENTS = ['--max-workers', String(availableParallelism())];

/** With these settings Expo contacts none of its services, so it also starts with no network. */
function buildExpoEnvironment(apiUrl: string): NodeJS.ProcessEnv {
  return {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    ...process.env,
    EXPO_PUBLIC_API_URL: apiUrl,
  };
}

export async function exportWebApp(outputDirectory: string, apiUrl: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
      ...WORKER_ARGUMENTS,
    ],
    { cwd: APP_DIRECTORY, env: buildExpoEnvironment(apiUrl) }
  );
}

/** Runs the dev entry in this terminal until Expo exits or a signal arrives. Returns the exit code. */
export async function runDevApp({ apiUrl, appPort, lanAddress }: DevAddresses): Promise<number> {
  const modeArguments = lanAddress ? ['--lan'] : ['--localhost', '--web'];
  const expo = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--port', String(appPort), ...modeArguments],
    {
      cwd: APP_DIRECTORY,
      env: { ...buildExpoEnvironment(apiUrl), REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
      stdio: 'inherit',
    }
  );
  for (const signal of STOP_SIGNALS) process.on(signal, () => expo.kill('SIGTERM'));

  await once(expo, 'exit');
  return expo.killed ? 0 : (expo.exitCode ?? 1);
}
