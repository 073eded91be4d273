import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

/** Every web build calls this origin, and Chromium maps it to the port of the run's own server. */
export const API_ORIGIN = 'http://api.ferngate.localhost';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions;

export function findChromium() {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name))
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it (Debian: sudo apt install chromium), or set CHROMIUM_PATH.'
    );
  }
  return executablePath;
}

/** The browser reaches `API_ORIGIN` at `apiPort`, and resolves no host outside this machine. */
export function buildLaunchOptions(apiPort: number): LaunchOptions {
  const rules = [
    `MAP ${new URL(API_ORIGIN).host} 127.0.0.1:${apiPort}`,
    'MAP * ~NOTFOUND',
    'EXCLUDE localhost',
    'EXCLUDE 127.0.0.1',
  ];
  return { executablePath: findChromium(), args: [`--host-resolver-rules=${rules.join(', ')}`] };
}
