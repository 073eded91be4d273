import { createLogger } from '@ferngate/backend/core/logger';
import { readSettings } from '@ferngate/backend/core/settings';
import { startServer } from '@ferngate/backend/server';
import { Command } from 'commander';
import { chooseAddresses } from './addresses';
import { createExtractDataSource, SAMPLE_DATA_SOURCE } from './data-sources';
import { ensureFilledDatabase } from './database';
import { runDevApp } from './expo';
import { startMailCatcher } from './mail-catcher';
import { printMail, printPhoneLink, printStartSummary } from './output';
import { checkPostgresSetup } from './postgres';
import { exitWithError } from './setup-error';
import { ensureTestLogins } from './test-logins';

async function runDevStack(
  extractFile: string | undefined,
  options: { lan: boolean }
): Promise<void> {
  await checkPostgresSetup();
  const source = extractFile ? await createExtractDataSource(extractFile) : SAMPLE_DATA_SOURCE;
  const databaseUrl = await ensureFilledDatabase(source);

  const addresses = await chooseAddresses(options);
  const mailCatcher = await startMailCatcher({ onMail: printMail });
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'Ferngate <hello@ferngate.test>',
    CONTACT_EMAIL: 'hello@ferngate.test',
    PUBLIC_URL: addresses.apiUrl,
    HOST: addresses.apiHost,
    PORT: String(addresses.apiPort),
    APP_URL: addresses.appUrl,
    CORS_ORIGINS: addresses.corsOrigins.join(','),
  });
  const server = await startServer(settings, createLogger('warn'));
  await ensureTestLogins(server.db);

  printStartSummary('Ferngate is running', {
    App: addresses.webUrl,
    'Site, API': addresses.apiUrl,
    Database: source.databaseName,
  });
  if (addresses.expoGoUrl) printPhoneLink(addresses.expoGoUrl);

  process.exitCode = await runDevApp(addresses);
  await server.close();
  await mailCatcher.close();
}

await new Command('npm run dev --')
  .description('Start the server, a mail catcher and the dev entry of the app.')
  .argument('[FILE.osm.pbf]', 'an OpenStreetMap extract to use in place of the sample')
  .option('--lan', 'let a phone on the same network connect', false)
  .action(runDevStack)
  .parseAsync()
  .catch(exitWithError);
