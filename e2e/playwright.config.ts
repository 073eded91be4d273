import { defineConfig } from '@playwright/test';
import { PHONE_OPTIONS } from './support/browser';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: 'test-results',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    // The global setup sets this before each worker loads the config.
    baseURL: process.env.E2E_APP_URL,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
