// Lets this file import TypeScript modules, as Expo's guide to app.config.ts advises.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { createBaseConfig } from './base.config';

function assertSecureApiUrl(apiUrl: string | undefined): void {
  const example = 'such as https://ferngate.example.org';
  if (!apiUrl) {
    throw new Error(`EXPO_PUBLIC_API_URL is not set. Set it to the server's address, ${example}.`);
  }
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS address, ${example}, not "${apiUrl}".`);
  }
}

export default function createReleaseConfig(): ExpoConfig {
  assertSecureApiUrl(process.env.EXPO_PUBLIC_API_URL);
  return createBaseConfig('./assets');
}
