import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { startMailCatcher } from '@ferngate/dev/mail-catcher';
import { API_ORIGIN } from './browser';

const ROOT_DIRECTORY = new URL('../..', import.meta.url);
const PINO_ERROR_LEVEL = 50;

/**
 * Starts the real server and a mail catcher on free loopback ports. The server is a process of its
 * own, because Playwright would compile the site's JSX with its own runtime.
 */
export async function startBackend({
  databaseUrl,
  appUrl,
}: {
  databaseUrl: string;
  appUrl: string;
}) {
  const mail = await startMailCatcher();
  const child = spawn(process.execPath, ['--import', 'tsx', 'backend/main.ts'], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      DATABASE_REPLICA_URL: '',
      SMTP_URL: mail.url,
      MAIL_FROM: 'Ferngate <hello@ferngate.example>',
      CONTACT_EMAIL: 'help@ferngate.example',
      PUBLIC_URL: API_ORIGIN,
      APP_URL: appUrl,
      CORS_ORIGINS: new URL(appUrl).origin,
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });
  const exit = once(child, 'exit');

  const errorLogLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === 'Server listening') resolve(entry.port);
      if (entry.level >= PINO_ERROR_LEVEL) errorLogLines.push(line);
    });
    child.on('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  }).catch(async (error: unknown) => {
    await mail.close();
    throw error;
  });

  async function close() {
    child.kill();
    await exit;
    await mail.close();
  }
  return { port, url: `http://127.0.0.1:${port}`, mail, errorLogLines, close };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
