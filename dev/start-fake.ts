import { Command } from 'commander';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { chooseAddresses } from './addresses';
import { runDevApp } from './expo';
import { createFakeApi } from './fake-api/app';
import { loadSample } from './fake-api/sample';
import { printMail, printPhoneLink, printStartSummary } from './output';
import { DEV_SAMPLE } from './sample/generate';
import { TOWNS } from './sample/towns';
import { serveApp } from './serve';
import { exitWithError } from './setup-error';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins';

async function runFakeStack(options: { lan: boolean }): Promise<void> {
  const addresses = await chooseAddresses(options);
  const fakeApi = createFakeApi({
    places: TOWNS,
    onSignInMail: ({ email, token, code }) =>
      printMail({ to: email, link: `${addresses.appUrl}/sign-in?token=${token}`, code }),
  });
  loadSample(fakeApi.state, DEV_SAMPLE);
  for (const login of TEST_LOGINS) fakeApi.addMember({ ...login, password: TEST_PASSWORD });

  const app = new Hono()
    .use(cors({ origin: addresses.corsOrigins, exposeHeaders: ['Retry-After'] }))
    .mount('/', fakeApi.app.fetch);
  const server = await serveApp(app, { host: addresses.apiHost, port: addresses.apiPort });

  printStartSummary(
    'Ferngate is running on the in-memory API, which forgets everything when it stops',
    {
      App: addresses.webUrl,
      API: addresses.apiUrl,
      'Fault on': `curl -X PUT ${addresses.apiUrl}/dev/fault -d '{"kind":429}'   # or 401, 422, 503, "timeout", "lost-response"`,
      'Fault off': `curl -X DELETE ${addresses.apiUrl}/dev/fault`,
    }
  );
  if (addresses.expoGoUrl) printPhoneLink(addresses.expoGoUrl);

  process.exitCode = await runDevApp(addresses);
  await server.close();
}

await new Command('npm run dev:fake --')
  .description('Start the dev entry of the app on the in-memory API, with no database.')
  .option('--lan', 'let a phone on the same network connect', false)
  .action(runFakeStack)
  .parseAsync()
  .catch(exitWithError);
