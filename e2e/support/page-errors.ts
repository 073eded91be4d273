import type { BrowserContext } from '@playwright/test';

// Chromium logs every refused or failed request, which many tests provoke.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

/** Appends the console errors and uncaught exceptions of the context's pages to `errors`. */
export function collectPageErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
      errors.push(message.text());
  });
}
