import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { chooseAddresses, findFreePort, findLanAddress } from '../addresses';
import { LOOPBACK_HOST, serveApp } from '../serve';

afterEach(() => vi.unstubAllEnvs());

it('listens on loopback and opens sign-in links in the browser by default', async () => {
  const { apiHost, appUrl, appPort } = await chooseAddresses({ lan: false });
  expect(apiHost).toBe('127.0.0.1');
  expect(appUrl).toBe(`http://localhost:${appPort}`);
});

it('opens sign-in links in Expo Go with --lan', async () => {
  vi.stubEnv('LAN_ADDRESS', LOOPBACK_HOST);
  const { appUrl, appPort } = await chooseAddresses({ lan: true });
  expect(appUrl).toBe(`exp://${LOOPBACK_HOST}:${appPort}/--`);
});

it('explains --lan on a computer with no network', () => {
  expect(() => findLanAddress({})).toThrow('--lan found no network address');
});

it('picks another port when the preferred one is taken', async () => {
  const server = await serveApp({ fetch: () => new Response() });
  onTestFinished(server.close);
  const takenPort = Number(new URL(server.url).port);

  expect(await findFreePort(takenPort, LOOPBACK_HOST)).not.toBe(takenPort);
});
