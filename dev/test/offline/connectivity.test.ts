import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '@/services/api-client';
import { advanceClock, advanceUntil, installFakeClock, SECOND_MS } from './support/clock';
import { SEARCH } from './support/phone';
import { createScenario, openArea } from './support/scenario';

describe('behind a captive portal', () => {
  async function connectToPortal(listener: RequestListener) {
    const portal = createServer(listener).listen(0, '127.0.0.1');
    await once(portal, 'listening');
    onTestFinished(() => void portal.close());
    return createApiClient(`http://127.0.0.1:${(portal.address() as AddressInfo).port}`);
  }

  test.each([200, 401, 403, 511])(
    'a %i page is not taken for the server’s response',
    async (status) => {
      const api = await connectToPortal((_, response) => {
        response.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Hotel Wi-Fi</h1>');
      });

      expect(await api.checkHealth()).toBe(false);
      await expect(api.deleteFavourite(crypto.randomUUID())).rejects.toMatchObject({
        reason: 'unreachable',
      });
    }
  );
});

describe('with the in-memory API', () => {
  installFakeClock();

  test('a call that never returns ends at 15 s on the fake clock', async () => {
    const { phone } = await createScenario();
    phone.network.failOnce('GET /areas', 'hang');
    const startedAt = Date.now();

    await expect(
      advanceUntil(phone.layer.api.searchAreas({ ...SEARCH, page: 1 }))
    ).rejects.toMatchObject({ reason: 'timeout' });
    expect(Date.now() - startedAt).toBe(15 * SECOND_MS);
  });

  test('a centre at latitude and longitude 0 is sent as a position', async () => {
    const { phone } = await createScenario();

    const page = await phone.layer.api.searchAreas({
      ...SEARCH,
      centre: { lat: 0, lon: 0 },
      page: 1,
    });

    expect(page).toEqual({ items: [], nextPage: null });
  });

  test('the phone is offline while the server fails, and recovers without a network event', async () => {
    const { server, phone, wood } = await createScenario();
    server.setFault({ kind: 503 });
    await expect(openArea(phone, wood.id)).rejects.toMatchObject({ status: 503 });
    expect(phone.isOnline()).toBe(false);

    server.setFault(null);
    await advanceClock(10 * SECOND_MS);

    expect(phone.isOnline()).toBe(true);
  });

  test('one failing route does not make the phone offline', async () => {
    const { server, phone, wood } = await createScenario();
    server.setFault({ kind: 503, path: '/areas' });

    await expect(openArea(phone, wood.id)).rejects.toMatchObject({ status: 503 });
    expect(phone.isOnline()).toBe(true);
  });
});
