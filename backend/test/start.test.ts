import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from './support/database';
import { TEST_ENVIRONMENT } from './support/server';

const ROOT_DIRECTORY = new URL('../..', import.meta.url);

test('the built server runs under npm start until SIGTERM', { timeout: 120_000 }, async () => {
  const database = await createTestDatabase('template0');
  onTestFinished(() => database.drop());
  await promisify(execFile)('npm', ['run', 'build'], { cwd: ROOT_DIRECTORY });

  const npmProcess = spawn('npm', ['start', '--silent'], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      ...TEST_ENVIRONMENT,
      DATABASE_URL: database.url,
      SMTP_URL: 'smtp://unused.invalid',
    },
  });
  onTestFinished(() => void npmProcess.kill());
  const [firstLogLine] = await once(createInterface(npmProcess.stdout), 'line');
  const response = await fetch(`http://127.0.0.1:${JSON.parse(firstLogLine).port}/`);
  expect(response.status).toBe(200);

  npmProcess.kill('SIGTERM');
  const [exitCode] = await once(npmProcess, 'exit');
  expect(exitCode).toBe(0);
});
