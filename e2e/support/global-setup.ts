import { checkPostgresSetup } from '@ferngate/dev/postgres';
import { findChromium } from './browser';
import { startWebApp } from './web-app';

/** Checks the prerequisites before the slow export. The workers inherit E2E_APP_URL. */
export default async function setUpWebApp() {
  findChromium();
  await checkPostgresSetup();
  const webApp = await startWebApp();
  process.env.E2E_APP_URL = webApp.url;
  return webApp.close;
}
